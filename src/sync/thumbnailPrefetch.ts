import {getThumbnailUrl} from '../../server/src/domain/protocol';
import type {Product} from '../services/api.generated';
import type {ImageCache} from './imageCache';
import type {RecordsById} from './records';
import type {SyncStore} from './syncStore';

function listThumbnailUrls(products: RecordsById<Product>): string[] {
  return Object.values(products).flatMap(({archived, imageUrls: [imageUrl]}) =>
    imageUrl && !archived ? getThumbnailUrl(imageUrl) : [],
  );
}

/** Downloads the catalog's missing thumbnails after each completed pull. Returns a function that stops. */
export function startThumbnailPrefetch(store: SyncStore, imageCache: ImageCache): () => void {
  let handledSyncTime: string | null = null;
  let prefetchedProducts: RecordsById | undefined;
  let isRunning = false;
  let isStopped = false;
  const canContinue = () => !isStopped && store.getState().syncStatus.connection === 'online';

  async function prefetchThumbnails(): Promise<void> {
    const {cache, syncStatus} = store.getState();
    const products = cache.products?.records;
    const isDue = syncStatus.lastSyncedAt !== handledSyncTime && products !== prefetchedProducts;
    if (isRunning || !isDue || !products || !canContinue()) {
      return;
    }
    isRunning = true;
    handledSyncTime = syncStatus.lastSyncedAt;
    if (await imageCache.prefetchImages(listThumbnailUrls(products as RecordsById<Product>), canContinue)) {
      prefetchedProducts = products;
    }
    isRunning = false;
  }

  const unsubscribe = store.subscribe(prefetchThumbnails);
  void prefetchThumbnails();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
