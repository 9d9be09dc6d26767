import {randomBytes} from 'node:crypto';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Request} from 'express';
import type {Sharp} from 'sharp';
import type {Runtime} from '../../context.ts';
import {LIMITS} from '../../domain/limits.ts';
import {getThumbnailUrl} from '../../domain/protocol.ts';
import {createFieldError, createNotFoundError} from '../../http/apiError.ts';

const FULL_SIZE_PIXELS = 2048;
const THUMBNAIL_PIXELS = 480;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const FILE_NAME_PATTERN = /^[0-9a-f]{32}-(full|thumbnail)\.jpg$/;

export function getImageDirectory(runtime: Pick<Runtime, 'settings'>): string {
  return path.join(runtime.settings.dataDirectory, 'images');
}

/** sharp drops all metadata, location included, unless told to keep it. */
function encodeJpeg(image: Sharp, maxPixels: number): Promise<Buffer> {
  return image
    .clone()
    .resize(maxPixels, maxPixels, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 82})
    .toBuffer();
}

async function encodeSizes(upload: Buffer): Promise<[Buffer, Buffer]> {
  // libvips takes 15 MB of memory, so it loads with the first upload. No image is decoded twice, so nothing is cached.
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  try {
    const image = sharp(upload, {limitInputPixels: LIMITS.imagePixels, autoOrient: true});
    const {format} = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) {
      throw new Error(`format=${format} is not one of ${ACCEPTED_FORMATS.join(', ')}`);
    }
    return await Promise.all([encodeJpeg(image, FULL_SIZE_PIXELS), encodeJpeg(image, THUMBNAIL_PIXELS)]);
  } catch (error) {
    throw createFieldError('file', (error as Error).message, 'invalid_image');
  }
}

/** Stores the request's upload at two sizes under an unguessable name, and returns the URL path of the full size. */
export async function storeUploadedImage(runtime: Runtime, request: Request): Promise<string> {
  if (!request.file) {
    throw createFieldError('file', 'Expected an upload');
  }
  const [fullImage, thumbnail] = await encodeSizes(request.file.buffer);
  const directory = getImageDirectory(runtime);
  const fileName = `${randomBytes(16).toString('hex')}-full.jpg`;
  await mkdir(directory, {recursive: true});
  await writeFile(path.join(directory, fileName), fullImage, {flush: true});
  await writeFile(path.join(directory, getThumbnailUrl(fileName)), thumbnail, {flush: true});
  return `/images/${fileName}`;
}

export async function readImage(runtime: Runtime, fileName: string): Promise<Buffer> {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw createNotFoundError('images', fileName);
  }
  return readFile(path.join(getImageDirectory(runtime), fileName)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? createNotFoundError('images', fileName) : error;
  });
}
