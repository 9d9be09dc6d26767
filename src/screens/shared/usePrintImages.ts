import type {ThumbnailUrls} from '../../../server/src/domain/documents/salesContent';
import {getThumbnailUrl} from '../../../server/src/domain/protocol';
import {useWorkspace} from '../../context/WorkspaceContext';
import {selectRecord} from '../../features/records/selectors';
import {selectBusiness} from '../../features/session/selectors';
import {useAppStore} from '../../hooks/useStore';

export interface PrintImages {
  logoUrl: string | null;
  thumbnailUrls: ThumbnailUrls;
}

/** The logo and the thumbnails of `lines`, as URLs that a PDF can load. `undefined` while they load. */
export function usePrintImages(lines: readonly {productId: string | null}[]): PrintImages | undefined {
  const state = useAppStore().getState();
  const {serverUrl} = useWorkspace().session.identity;
  const resolveUrl = (imageUrl: string | null | undefined) => (imageUrl ? serverUrl + getThumbnailUrl(imageUrl) : null);
  return {
    logoUrl: resolveUrl(selectBusiness(state)?.logoUrl),
    thumbnailUrls: Object.fromEntries(
      lines.map(({productId}) => [productId, resolveUrl(selectRecord(state, 'products', productId)?.imageUrls[0])]),
    ),
  };
}
