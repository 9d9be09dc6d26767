import * as fs from '@dr.pogodin/react-native-fs';
import {printToFileAsync} from 'expo-print';
import Share from 'react-native-share';
import {fileStorage} from './fileStorage';
import {pdfRenderer} from './pdfRenderer';
import {shareSheet} from './shareSheet';

const mockFiles = new Map();

jest.mock('uuid', () => ({v4: () => 'id'}));
jest.mock('expo-print', () => ({printToFileAsync: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  // As on iOS, a copy or a move fails if the destination exists.
  async function copyFile(sourcePath, targetPath) {
    if (!mockFiles.has(sourcePath) || mockFiles.has(targetPath)) {
      throw new Error(`Cannot copy ${sourcePath} to ${targetPath}`);
    }
    mockFiles.set(targetPath, mockFiles.get(sourcePath));
  }
  return {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/cache',
    exists: async path => mockFiles.has(path),
    mkdir: async () => {},
    readFile: async path => mockFiles.get(path),
    writeFile: jest.fn(async (path, content) => mockFiles.set(path, content)),
    unlink: async path => mockFiles.delete(path),
    copyFile,
    moveFile: (sourcePath, targetPath) => copyFile(sourcePath, targetPath).then(() => mockFiles.delete(sourcePath)),
    downloadFile: jest.fn(),
  };
});

function answerDownload(statusCode, mediaType) {
  fs.downloadFile.mockImplementation(({toFile}) => {
    mockFiles.set(toFile, 'response body');
    return {promise: Promise.resolve({statusCode, headers: {'Content-Type': mediaType}})};
  });
}

beforeEach(() => mockFiles.clear());

describe('fileStorage', () => {
  test('replaces an existing file', async () => {
    await fileStorage.writeText('cache/products', 'old');
    await fileStorage.writeText('cache/products', 'new');

    expect([...mockFiles]).toEqual([['/documents/cache/products', 'new']]);
  });

  test('keeps the old content when a write fails', async () => {
    await fileStorage.writeText('cache/products', 'old');
    fs.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(fileStorage.writeText('cache/products', 'new')).rejects.toThrow('ENOSPC');
    expect(await fileStorage.readText('cache/products')).toBe('old');
  });

  test('treats a missing path as empty', async () => {
    expect(await fileStorage.readText('missing')).toBeNull();
    expect(await fileStorage.listFiles('missing')).toEqual([]);
  });

  test('copies from a percent-encoded file URI', async () => {
    mockFiles.set('/tmp/price list.csv', 'sku');

    await fileStorage.copyFromUri('file:///tmp/price%20list.csv', 'imports/file');

    expect(await fileStorage.readText('imports/file')).toBe('sku');
  });

  test('stores a downloaded image', async () => {
    answerDownload(200, 'image/jpeg');

    await fileStorage.downloadImage('https://floors.example.com/a.jpg', 'images/a.jpg');

    expect([...mockFiles.keys()]).toEqual(['/documents/images/a.jpg']);
  });

  test.each([
    [404, 'image/jpeg'],
    [200, 'text/html'],
  ])('stores nothing from a download with status %i and type %s', async (statusCode, mediaType) => {
    answerDownload(statusCode, mediaType);

    await expect(fileStorage.downloadImage('https://floors.example.com/a.jpg', 'images/a.jpg')).rejects.toThrow();
    expect(mockFiles.size).toBe(0);
  });

  test('describes an upload by its file URI', async () => {
    expect(await fileStorage.getUploadPart('photos/a.jpg', 'image/jpeg')).toEqual({
      uri: 'file:///documents/photos/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('shareSheet', () => {
  test('shares a copy in the cache directory under the given name', async () => {
    mockFiles.set('/documents/print.pdf', 'pdf');
    Share.open.mockResolvedValue({success: true});

    const file = {uri: 'file:///documents/print.pdf', fileName: 'Quote Q-1001.pdf', mediaType: 'application/pdf'};

    expect(await shareSheet.shareFile(file)).toBe('shared');
    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/shared/id/Quote-Q-1001.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('reports cancellation', async () => {
    Share.open.mockResolvedValue({success: false, dismissedAction: true});

    expect(await shareSheet.shareText({message: 'Your quote'})).toBe('cancelled');
  });

  test('rejects when the share sheet cannot open', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));

    await expect(shareSheet.shareText({message: 'Your quote'})).rejects.toThrow('not_available');
  });
});

describe('pdfRenderer', () => {
  test('renders US Letter pages to a file', async () => {
    printToFileAsync.mockResolvedValue({uri: 'file:///cache/Print/a.pdf'});

    expect(await pdfRenderer.createPdf('<p>Quote</p>')).toBe('file:///cache/Print/a.pdf');
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({width: 612, height: 792}));
  });
});
