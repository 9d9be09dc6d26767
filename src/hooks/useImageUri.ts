import {useEffect, useState} from 'react';
import {getThumbnailUrl} from '../../server/src/domain/protocol';
import {useDevice} from '../context/DeviceContext';
import {useWorkspace} from '../context/WorkspaceContext';
import {selectIsOffline} from '../features/records/selectors';
import {useAppSelector} from './useStore';

function isServerImage(imageUrl: string): boolean {
  return imageUrl.startsWith('/');
}

function useStoredImageUri(imageUrl: string | null | undefined): string | undefined {
  const {fileStorage} = useDevice();
  const {imageCache, session} = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const [loaded, setLoaded] = useState<{imageUrl: string; uri: string | undefined}>();

  useEffect(() => {
    if (!imageUrl) {
      return undefined;
    }
    let isCurrent = true;
    // With full storage the download fails, but the image can still load from the server.
    const fallbackUri = isServerImage(imageUrl) && !isOffline ? session.identity.serverUrl + imageUrl : undefined;
    void (isServerImage(imageUrl) ? imageCache.loadUri(imageUrl) : fileStorage.getUri(imageUrl))
      .catch(() => fallbackUri)
      .then(uri => isCurrent && setLoaded({imageUrl, uri}));
    return () => {
      isCurrent = false;
    };
  }, [fileStorage, imageCache, session, imageUrl, isOffline]);

  if (!imageUrl) {
    return undefined;
  }
  // A recycled list row still holds the state of its previous image.
  return loaded?.imageUrl === imageUrl ? loaded.uri : imageCache.findCachedUri(imageUrl);
}

/** A displayable URI for a server image (`/images/...`) or a queued photo. A missing full image falls back to its thumbnail. */
export function useImageUri(imageUrl: string | null | undefined, size: 'thumbnail' | 'full'): string | undefined {
  const thumbnailUri = useStoredImageUri(imageUrl && getThumbnailUrl(imageUrl));
  const fullUri = useStoredImageUri(size === 'full' ? imageUrl : undefined);
  return fullUri ?? thumbnailUri;
}
