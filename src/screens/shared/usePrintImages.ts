import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {ThumbnailUrls} from '../../../server/src/domain/documents/salesContent';
import {getThumbnailUrl} from '../../../server/src/domain/protocol';
import {useWorkspace} from '../../context/WorkspaceContext';
import {selectRecord} from '../../features/records/selectors';
import {selectBusiness} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/useStore';
import type {RootState} from '../../store';

const LOGO_KEY = 'logo';

export interface PrintImages {
  logoUrl: string | null;
  thumbnailUrls: ThumbnailUrls;
}

/** Image URLs by product id, and the logo's under `LOGO_KEY`. */
function selectImageUrls(
  state: RootState,
  lines: readonly {productId: string | null}[],
): Record<string, string | null | undefined> {
  const productEntries = lines.map(({productId}) => [
    productId,
    selectRecord(state, 'products', productId)?.imageUrls[0],
  ]);
  return {...Object.fromEntries(productEntries), [LOGO_KEY]: selectBusiness(state)?.logoUrl};
}

/**
 * The logo and the thumbnails of `lines` as data URIs, so that a PDF can be made offline. An image that is
 * neither on disk nor reachable is omitted. Returns `undefined` while they load.
 */
export function usePrintImages(lines: readonly {productId: string | null}[]): PrintImages | undefined {
  const {imageCache} = useWorkspace();
  const imageUrls = useAppSelector(state => selectImageUrls(state, lines), shallowEqual);
  const [images, setImages] = useState<PrintImages>();

  useEffect(() => {
    let isCurrent = true;
    const entryReads = Object.entries(imageUrls).map(
      async ([key, imageUrl]) => [key, imageUrl && (await imageCache.readDataUri(getThumbnailUrl(imageUrl)))] as const,
    );
    void Promise.all(entryReads).then(entries => {
      const {[LOGO_KEY]: logoUrl = null, ...thumbnailUrls} = Object.fromEntries(entries);
      if (isCurrent) {
        setImages({logoUrl, thumbnailUrls});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [imageCache, imageUrls]);

  return images;
}
