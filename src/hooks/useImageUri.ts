import {useEffect, useState} from 'react';
import {getThumbnailUrl} from '../../server/src/domain/protocol';
import {useDevice} from '../context/DeviceContext';
import {useWorkspace} from '../context/WorkspaceContext';

/** A displayable URI for a server image (`/images/...`) or for the path of a queued photo. */
export function useImageUri(imageUrl: string | null | undefined, size: 'thumbnail' | 'full'): string | undefined {
  const {fileStorage} = useDevice();
  const {session} = useWorkspace();
  const [localUri, setLocalUri] = useState<string>();
  const isOnServer = imageUrl?.startsWith('/');
  useEffect(() => {
    if (imageUrl && !isOnServer) {
      fileStorage.getUri(imageUrl).then(setLocalUri, () => setLocalUri(undefined));
    }
  }, [fileStorage, imageUrl, isOnServer]);
  if (!imageUrl) {
    return undefined;
  }
  return isOnServer ? session.identity.serverUrl + (size === 'full' ? imageUrl : getThumbnailUrl(imageUrl)) : localUri;
}
