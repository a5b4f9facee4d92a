import { onRequest } from 'firebase-functions/https';

import { idSchema } from '@/domain/core/schemas';

import { readMediaFile } from './media-files';
import type { Endpoint } from '../core/context';

/** `private` keeps a removed photo out of shared caches; a file's bytes never change. */
const CACHE_CONTROL = 'private, max-age=31536000, immutable';

export const serveMedia: Endpoint = {
  name: 'serveMedia',
  createFunction: getContext =>
    onRequest(async (request, response) => {
      const fileId = idSchema.safeParse(request.path.split('/').at(-1));
      const { db } = await getContext();
      const bytes = fileId.success ? await readMediaFile(db, fileId.data) : null;
      if (!bytes) {
        response.sendStatus(404);
        return;
      }
      response.set({ 'cache-control': CACHE_CONTROL, 'x-content-type-options': 'nosniff' });
      response.type('image/jpeg').send(Buffer.from(bytes));
    }),
};
