import {CustomResponse, definePublicRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {readImage} from './storage.ts';

const IMAGE_HEADERS = {
  'cache-control': 'private, max-age=31536000, immutable',
  // Emails and PDFs embed these images from other origins.
  'cross-origin-resource-policy': 'cross-origin',
};

export const imagesModule: ServerModule = {
  routes: [
    definePublicRoute({
      method: 'get',
      path: '/images/:fileName',
      operationId: 'getImage',
      summary: 'Read an image by its unguessable name',
      response: 'image/jpeg',
      handle: async (runtime, {params}) => new CustomResponse(await readImage(runtime, params.fileName), IMAGE_HEADERS),
    }),
  ],
};
