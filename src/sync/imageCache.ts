import {getThumbnailUrl} from '../../server/src/domain/protocol';
import type {FileStorage} from '../device/deviceServices';
import {getCacheDirectory} from './cacheStorage';

const DEFAULT_MAX_BYTES = 400 * 1024 * 1024;
/** Prefetching stops at this share of the cap, which leaves room for the images that the user opens. */
const PREFETCH_SHARE = 0.75;
/** Eviction frees more than it must, so that it does not run after every download. */
const EVICTION_TARGET_SHARE = 0.9;
/** `FileStorage` reports sizes only for a whole directory, so the total is estimated between listings. */
const ESTIMATED_BYTES = {thumbnail: 64 * 1024, full: 1024 * 1024};

function getFileName(imageUrl: string): string {
  return imageUrl.slice(imageUrl.lastIndexOf('/') + 1);
}

function isThumbnail(fileName: string): boolean {
  return getThumbnailUrl(fileName) === fileName;
}

interface ImageCacheOptions {
  fileStorage: FileStorage;
  serverUrl: string;
  storageScope: string;
  maxBytes?: number;
}

/** Keeps server images (`/images/...`) on disk under a size cap. Their content never changes. */
export class ImageCache {
  private readonly directory: string;
  private readonly maxBytes: number;
  /** The stored files, least recently used first. */
  private readonly fileNames = new Set<string>();
  private readonly urisByFileName = new Map<string, string>();
  private readonly downloadsByFileName = new Map<string, Promise<void>>();
  private readonly indexLoad: Promise<void>;
  private totalBytes = 0;

  constructor(private readonly options: ImageCacheOptions) {
    this.directory = `${getCacheDirectory(options.storageScope)}/images`;
    this.maxBytes = options.maxBytes ?? DEFAULT_MAX_BYTES;
    this.indexLoad = this.loadIndex();
  }

  /** The URI of an image that `loadUri` has resolved, for a first render without a placeholder. */
  findCachedUri(imageUrl: string): string | undefined {
    return this.urisByFileName.get(getFileName(imageUrl));
  }

  /** Downloads the image unless it is stored. Rejects when it is neither stored nor reachable. */
  async loadUri(imageUrl: string): Promise<string> {
    const fileName = getFileName(imageUrl);
    await this.storeImage(imageUrl);
    const uri = await this.options.fileStorage.getUri(this.getPath(fileName));
    this.fileNames.delete(fileName);
    this.fileNames.add(fileName);
    this.urisByFileName.set(fileName, uri);
    return uri;
  }

  /** For embedding in a PDF. Resolves to `undefined` when the image is neither stored nor reachable. */
  async readDataUri(imageUrl: string): Promise<string | undefined> {
    const base64 = await this.storeImage(imageUrl)
      .then(() => this.options.fileStorage.readBase64(this.getPath(getFileName(imageUrl))))
      .catch(() => null);
    return base64 ? `data:image/${imageUrl.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}` : undefined;
  }

  /** Downloads one image at a time. Resolves to false when a download failed or `canContinue` ended the run. */
  async prefetchImages(imageUrls: readonly string[], canContinue: () => boolean): Promise<boolean> {
    await this.indexLoad;
    let hasFailed = false;
    for (const imageUrl of imageUrls.filter(url => !this.fileNames.has(getFileName(url)))) {
      if (!canContinue()) {
        return false;
      }
      if (!(await this.hasRoomToPrefetch())) {
        break;
      }
      await this.storeImage(imageUrl).catch(() => (hasFailed = true));
    }
    return !hasFailed;
  }

  private getPath(fileName: string): string {
    return `${this.directory}/${fileName}`;
  }

  private async measureFiles() {
    const files = await this.options.fileStorage.listFiles(this.directory).catch(() => []);
    this.totalBytes = files.reduce((total, file) => total + file.sizeBytes, 0);
    return files;
  }

  private async loadIndex(): Promise<void> {
    const files = await this.measureFiles();
    files.sort((left, right) => left.modifiedAtMs - right.modifiedAtMs).forEach(file => this.fileNames.add(file.name));
  }

  private async hasRoomToPrefetch(): Promise<boolean> {
    if (this.totalBytes >= this.maxBytes * PREFETCH_SHARE) {
      await this.measureFiles();
    }
    return this.totalBytes < this.maxBytes * PREFETCH_SHARE;
  }

  private async storeImage(imageUrl: string): Promise<void> {
    await this.indexLoad;
    const fileName = getFileName(imageUrl);
    if (!this.fileNames.has(fileName) && !this.downloadsByFileName.has(fileName)) {
      const download = this.downloadImage(imageUrl).finally(() => this.downloadsByFileName.delete(fileName));
      this.downloadsByFileName.set(fileName, download);
    }
    await this.downloadsByFileName.get(fileName);
  }

  private async downloadImage(imageUrl: string): Promise<void> {
    const fileName = getFileName(imageUrl);
    await this.options.fileStorage.downloadImage(this.options.serverUrl + imageUrl, this.getPath(fileName));
    this.fileNames.add(fileName);
    this.totalBytes += ESTIMATED_BYTES[isThumbnail(fileName) ? 'thumbnail' : 'full'];
    if (this.totalBytes > this.maxBytes) {
      await this.evictImages();
    }
  }

  /** Removes full images before thumbnails, the least recently used first. */
  private async evictImages(): Promise<void> {
    const sizesByFileName = new Map((await this.measureFiles()).map(file => [file.name, file.sizeBytes]));
    const candidates = [...this.fileNames].filter(fileName => !this.downloadsByFileName.has(fileName));
    for (const fileName of [...candidates.filter(name => !isThumbnail(name)), ...candidates.filter(isThumbnail)]) {
      if (this.totalBytes <= this.maxBytes * EVICTION_TARGET_SHARE) {
        return;
      }
      this.fileNames.delete(fileName);
      this.urisByFileName.delete(fileName);
      this.totalBytes -= sizesByFileName.get(fileName) ?? 0;
      await this.options.fileStorage.remove(this.getPath(fileName));
    }
  }
}
