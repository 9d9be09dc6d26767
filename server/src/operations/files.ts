import {copyFile, mkdir, open, readdir, rename, stat} from 'node:fs/promises';
import path from 'node:path';

export const PARTIAL_SUFFIX = '.partial';

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

/** A missing directory is empty. */
export async function listFileNames(directory: string): Promise<string[]> {
  return (await readdir(directory).catch(ignoreMissingFile)) ?? [];
}

/** Flushes `partialPath` to disk before the rename, so that `filePath` is never incomplete after a power loss. */
export async function commitFile(partialPath: string, filePath: string): Promise<void> {
  const file = await open(partialPath, 'r+');
  await file.sync().finally(() => file.close());
  await rename(partialPath, filePath);
}

async function findFileSize(filePath: string): Promise<number | undefined> {
  return (await stat(filePath).catch(ignoreMissingFile))?.size;
}

/** Images never change, so only new ones are copied. A size mismatch means that a copy overlapped the upload. */
export async function copyNewImages(sourceRoot: string, targetRoot: string): Promise<void> {
  const sourceDirectory = path.join(sourceRoot, 'images');
  const targetDirectory = path.join(targetRoot, 'images');
  await mkdir(targetDirectory, {recursive: true, mode: 0o700});
  for (const fileName of await listFileNames(sourceDirectory)) {
    const sourcePath = path.join(sourceDirectory, fileName);
    const targetPath = path.join(targetDirectory, fileName);
    const [sourceSize = 0, targetSize = 0] = await Promise.all([findFileSize(sourcePath), findFileSize(targetPath)]);
    if (sourceSize > targetSize && !fileName.endsWith(PARTIAL_SUFFIX)) {
      await copyFile(sourcePath, targetPath + PARTIAL_SUFFIX);
      await commitFile(targetPath + PARTIAL_SUFFIX, targetPath);
    }
  }
}
