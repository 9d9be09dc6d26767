/// <reference lib="dom" />
import {createStore, delMany, get, getMany, keys, set} from 'idb-keyval';

import type {FileStorage, KeyValueStorage} from '../../src/device/deviceServices';

export function createLocalStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(namespace + key),
    setItem: async (key, value) => localStorage.setItem(namespace + key, value),
    removeItem: async key => localStorage.removeItem(namespace + key),
    listValues: async prefix =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(namespace + prefix))
        .sort()
        .flatMap(key => localStorage.getItem(key) ?? []),
  };
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*;base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createIndexedDbFileStorage(): FileStorage {
  const store = createStore('floorwright-preview', 'files');
  const objectUrls = new Map<string, string>();

  function findFile(path: string): Promise<File | undefined> {
    return get<File>(path, store);
  }

  async function getFile(path: string): Promise<File> {
    const file = await findFile(path);
    if (!file) {
      throw new Error(`File ${path} does not exist`);
    }
    return file;
  }

  function writeFile(path: string, content: Blob): Promise<void> {
    objectUrls.delete(path);
    return set(path, new File([content], path.slice(path.lastIndexOf('/') + 1), {type: content.type}), store);
  }

  return {
    readText: async path => (await findFile(path))?.text() ?? null,
    async readBase64(path) {
      const file = await findFile(path);
      return file ? encodeBase64(file) : null;
    },
    writeText: (path, content) => writeFile(path, new Blob([content])),
    copyFromUri: async (uri, path) => writeFile(path, await (await fetch(uri)).blob()),
    async downloadImage(url, path) {
      const response = await fetch(url);
      const content = await response.blob();
      if (response.status !== 200 || !content.type.startsWith('image/')) {
        throw new Error(`Image download returned status ${response.status} and media type ${content.type}`);
      }
      await writeFile(path, content);
    },
    async remove(path) {
      const paths = (await keys<string>(store)).filter(key => key === path || key.startsWith(`${path}/`));
      paths.forEach(removedPath => objectUrls.delete(removedPath));
      await delMany(paths, store);
    },
    async listFiles(directory) {
      const paths = (await keys<string>(store)).filter(key => key.slice(0, key.lastIndexOf('/')) === directory);
      const files = await getMany<File | undefined>(paths, store);
      return files.flatMap(file =>
        file ? {name: file.name, sizeBytes: file.size, modifiedAtMs: file.lastModified} : [],
      );
    },
    async getUri(path) {
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(await getFile(path));
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async getUploadPart(path, mediaType) {
      const file = await getFile(path);
      return new File([file], file.name, {type: mediaType});
    },
  };
}
