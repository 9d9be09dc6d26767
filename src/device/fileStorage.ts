import * as fs from '@dr.pogodin/react-native-fs';
import {v4 as generateUuid} from 'uuid';

import type {FileStorage} from './deviceServices';
import {convertPathToUri, convertUriToPath} from './fileUris';

const DOWNLOAD_TIMEOUT_MS = 15_000;

function resolvePath(path: string): string {
  return `${fs.DocumentDirectoryPath}/${path}`;
}

async function removeIfExists(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

async function readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string | null> {
  const absolutePath = resolvePath(path);
  return (await fs.exists(absolutePath)) ? fs.readFile(absolutePath, encoding) : null;
}

/** Lets `writeContent` fill a temporary file, then renames that file to `path`. */
async function replaceFile(path: string, writeContent: (temporaryPath: string) => Promise<void>): Promise<void> {
  const absolutePath = resolvePath(path);
  const temporaryPath = `${fs.CachesDirectoryPath}/${generateUuid()}.tmp`;
  try {
    await writeContent(temporaryPath);
    // The server holds the data, so iCloud backups need no copy of it.
    await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {NSURLIsExcludedFromBackupKey: true});
    // moveFile fails on iOS if the destination exists. A crash between the two calls leaves `path` missing.
    await removeIfExists(absolutePath);
    await fs.moveFile(temporaryPath, absolutePath);
  } catch (error) {
    await removeIfExists(temporaryPath);
    throw error;
  }
}

async function downloadImageFile(url: string, absolutePath: string): Promise<void> {
  const {statusCode, headers = {}} = await fs.downloadFile({
    fromUrl: url,
    toFile: absolutePath,
    connectionTimeout: DOWNLOAD_TIMEOUT_MS,
    readTimeout: DOWNLOAD_TIMEOUT_MS,
  }).promise;
  const mediaType = Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type')?.[1];
  if (statusCode !== 200 || !mediaType?.startsWith('image/')) {
    throw new Error(`Image download returned status ${statusCode} and media type ${mediaType}`);
  }
}

export const fileStorage: FileStorage = {
  readText: path => readFile(path, 'utf8'),
  readBase64: path => readFile(path, 'base64'),
  writeText: (path, content) => replaceFile(path, temporaryPath => fs.writeFile(temporaryPath, content, 'utf8')),
  copyFromUri: (uri, path) => replaceFile(path, temporaryPath => fs.copyFile(convertUriToPath(uri), temporaryPath)),
  downloadImage: (url, path) => replaceFile(path, temporaryPath => downloadImageFile(url, temporaryPath)),
  remove: path => removeIfExists(resolvePath(path)),
  async listFiles(directory) {
    const absolutePath = resolvePath(directory);
    const entries = (await fs.exists(absolutePath)) ? await fs.readDir(absolutePath) : [];
    return entries
      .filter(entry => entry.isFile())
      .map(entry => ({name: entry.name, sizeBytes: entry.size, modifiedAtMs: entry.mtime?.getTime() ?? 0}));
  },
  getUri: async path => convertPathToUri(resolvePath(path)),
  async getUploadPart(path, mediaType) {
    // React Native's FormData streams a `{uri, name, type}` object from disk where a browser takes a Blob.
    const part = {uri: convertPathToUri(resolvePath(path)), name: path.split('/').pop(), type: mediaType};
    return part as unknown as Blob;
  },
};
