import path from 'node:path';

import sharp from 'sharp';

import type { Photo } from '@/domain/photos/schemas';
import type { ServerContext } from '@/functions/src/core/context';
import { saveMediaFile } from '@/functions/src/media/media-files';

import { insertPhoto } from '../inserts';

export type SeedImage =
  | 'bird-lorikeet'
  | 'cafe-espresso'
  | 'cat-close-up'
  | 'cat-tabby'
  | 'dog-golden-retriever'
  | 'park-meadow-and-hills'
  | 'park-woodland-stream';

const THUMBNAIL_SIZE = 480;

/** Stores one of the images in `dev/seed/photos` as a photo, approved unless `fields` says otherwise. */
export async function seedPhoto(
  context: ServerContext,
  image: SeedImage,
  fields: Parameters<typeof insertPhoto>[1]
): Promise<Photo> {
  const source = sharp(path.resolve('dev/seed/photos', `${image}.jpg`));
  const { data, info } = await source.clone().toBuffer({ resolveWithObject: true });
  const thumbnail = await source
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside' })
    .toBuffer();
  return insertPhoto(context, {
    url: await saveMediaFile(context, fields.ownerId, new Uint8Array(data)),
    thumbnailUrl: await saveMediaFile(context, fields.ownerId, new Uint8Array(thumbnail)),
    width: info.width,
    height: info.height,
    ...fields,
  });
}
