import {createMemoryFileStorage} from '../../dev/device/memoryStorage';
import {ImageCache} from './imageCache';

const IMAGE_BYTES = 50_000;

function createImageFixture(maxImageCount = 100) {
  const fileStorage = createMemoryFileStorage();
  const downloadImage = jest
    .spyOn(fileStorage, 'downloadImage')
    .mockImplementation((_url, path) => fileStorage.writeText(path, 'x'.repeat(IMAGE_BYTES)));
  const options = {
    fileStorage,
    serverUrl: 'https://floors.example.com',
    storageScope: 'user',
    maxBytes: maxImageCount * IMAGE_BYTES,
  };
  return {
    downloadImage,
    openCache: () => new ImageCache(options),
    listFileNames: async () => (await fileStorage.listFiles('user/cache/images')).map(file => file.name).sort(),
  };
}

async function loadImages(imageCache, fileNames) {
  for (const fileName of fileNames) {
    await imageCache.loadUri(`/images/${fileName}`);
  }
}

test('downloads an image once for simultaneous requests', async () => {
  const {openCache, downloadImage} = createImageFixture();
  const imageCache = openCache();

  await Promise.all([imageCache.loadUri('/images/a-full.jpg'), imageCache.loadUri('/images/a-full.jpg')]);

  expect(downloadImage).toHaveBeenCalledTimes(1);
});

test('serves a stored image after a restart without a connection', async () => {
  const {openCache, downloadImage} = createImageFixture();
  await openCache().loadUri('/images/a-full.jpg');
  downloadImage.mockRejectedValue(new Error('Unreachable'));

  expect(await openCache().readDataUri('/images/a-full.jpg')).toMatch(/^data:image\/jpeg;base64,eHh4/);
});

test('downloads an image again after a failed download', async () => {
  const {openCache, downloadImage} = createImageFixture();
  const imageCache = openCache();
  downloadImage.mockRejectedValueOnce(new Error('Unreachable'));
  await expect(imageCache.loadUri('/images/a-full.jpg')).rejects.toThrow('Unreachable');

  expect(await imageCache.loadUri('/images/a-full.jpg')).toMatch(/^data:/);
});

test('evicts the least recently used full image before an older thumbnail', async () => {
  const {openCache, listFileNames} = createImageFixture(3.5);

  await loadImages(openCache(), ['a-thumbnail.jpg', 'b-full.jpg', 'c-full.jpg', 'b-full.jpg', 'd-full.jpg']);

  expect(await listFileNames()).toEqual(['a-thumbnail.jpg', 'b-full.jpg', 'd-full.jpg']);
});

test('stops prefetching at three quarters of the cap', async () => {
  const {openCache, listFileNames} = createImageFixture(8);
  const imageUrls = Array.from({length: 20}, (_, index) => `/images/${index}-thumbnail.jpg`);

  await openCache().prefetchImages(imageUrls, () => true);

  expect(await listFileNames()).toHaveLength(6);
});

test('continues prefetching after one image fails, and reports the failure', async () => {
  const {openCache, downloadImage, listFileNames} = createImageFixture();
  downloadImage.mockRejectedValueOnce(new Error('Not found'));

  const isComplete = await openCache().prefetchImages(
    ['/images/a-thumbnail.jpg', '/images/b-thumbnail.jpg'],
    () => true,
  );

  expect([isComplete, await listFileNames()]).toEqual([false, ['b-thumbnail.jpg']]);
});
