import { randomUUID } from 'node:crypto';

import { getPhotos } from '@/functions/src/core/collections';
import { getMediaFiles, readMediaFile } from '@/functions/src/media/media-files';
import { uploadPhoto } from '@/functions/src/photos/upload-photo';
import { createJpegFile } from '@/tests/support/images';
import { callAs, server } from '@/tests/support/server';

export async function readPhoto(photoId) {
  return (await getPhotos(server.db).doc(photoId).get()).data();
}

/** The bytes that `serveMedia` sends for `url`, or null for a 404. */
export function readServedBytes(url) {
  return readMediaFile(server.db, url.split('/').at(-1));
}

export async function countMediaFiles() {
  return (await getMediaFiles(server.db).count().get()).data().count;
}

/** Uploads a small JPEG, for a pet that is not saved yet unless `input` says otherwise. */
export async function uploadAs(member, input = {}, overrides = {}) {
  const { base64 } = await createJpegFile();
  const request = { photoId: randomUUID(), context: 'pet', contextId: 'draft', base64, ...input };
  await callAs(member, uploadPhoto, request, overrides);
  return readPhoto(request.photoId);
}
