import {getThumbnailUrl} from '../../server/src/domain/protocol';
import type {Business, Product} from '../services/api.generated';
import type {CacheState} from './cacheSlice';
import type {ImageCache} from './imageCache';
import type {SyncStore} from './syncStore';

function listThumbnailUrls(cache: CacheState): string[] {
  const businesses = Object.values(cache.businesses?.records ?? {}) as Business[];
  const products = Object.values(cache.products?.records ?? {}) as Product[];
  return [
    ...businesses.map(business => business.logoUrl),
    ...products.filter(product => !product.archived).map(product => product.imageUrls[0]),
  ].flatMap(imageUrl => (imageUrl ? getThumbnailUrl(imageUrl) : []));
}

/** Downloads the logo and the catalog's missing thumbnails after each completed pull. Returns a function that stops. */
export function startThumbnailPrefetch(store: SyncStore, imageCache: ImageCache): () => void {
  let handledSyncTime: string | null = null;
  let prefetchedCache: CacheState | undefined;
  let isRunning = false;
  let isStopped = false;
  const canContinue = () => !isStopped && store.getState().syncStatus.connection === 'online';

  async function prefetchThumbnails(): Promise<void> {
    const {cache, syncStatus} = store.getState();
    const hasChanged = cache.products !== prefetchedCache?.products || cache.businesses !== prefetchedCache?.businesses;
    if (isRunning || !hasChanged || syncStatus.lastSyncedAt === handledSyncTime || !canContinue()) {
      return;
    }
    isRunning = true;
    handledSyncTime = syncStatus.lastSyncedAt;
    if (await imageCache.prefetchImages(listThumbnailUrls(cache), canContinue)) {
      prefetchedCache = cache;
    }
    isRunning = false;
    // A pull may have ended during the downloads.
    void prefetchThumbnails();
  }

  const unsubscribe = store.subscribe(prefetchThumbnails);
  void prefetchThumbnails();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
