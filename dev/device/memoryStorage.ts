import type {FileStorage, KeyValueStorage} from '../../src/device/deviceServices';

export function createMemoryKeyValueStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async listValues(prefix) {
      const keys = [...values.keys()].filter(key => key.startsWith(prefix)).sort();
      return keys.flatMap(key => values.get(key) ?? []);
    },
  };
}

interface MemoryFile {
  content: Buffer;
  modifiedAtMs: number;
}

/** `copyFromUri` reads base64 `data:` URIs, which is also the form that `getUri` returns. */
export function createMemoryFileStorage(): FileStorage {
  const files = new Map<string, MemoryFile>();

  function writeFile(path: string, content: Buffer): void {
    files.set(path, {content, modifiedAtMs: Date.now()});
  }

  function getContent(path: string): Buffer {
    const file = files.get(path);
    if (!file) {
      throw new Error(`File ${path} does not exist`);
    }
    return file.content;
  }

  return {
    readText: async path => files.get(path)?.content.toString('utf8') ?? null,
    readBase64: async path => files.get(path)?.content.toString('base64') ?? null,
    writeText: async (path, content) => writeFile(path, Buffer.from(content)),
    copyFromUri: async (uri, path) => writeFile(path, Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')),
    async downloadImage(url, path) {
      const response = await fetch(url);
      const mediaType = response.headers.get('content-type');
      if (response.status !== 200 || !mediaType?.startsWith('image/')) {
        throw new Error(`Image download returned status ${response.status} and media type ${mediaType}`);
      }
      writeFile(path, Buffer.from(await response.arrayBuffer()));
    },
    async remove(path) {
      for (const filePath of files.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          files.delete(filePath);
        }
      }
    },
    listFiles: async directory =>
      [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, {content, modifiedAtMs}]) => ({
          name: path.slice(directory.length + 1),
          sizeBytes: content.length,
          modifiedAtMs,
        })),
    getUri: async path => `data:application/octet-stream;base64,${getContent(path).toString('base64')}`,
    getUploadPart: async (path, mediaType) => new Blob([new Uint8Array(getContent(path))], {type: mediaType}),
  };
}
