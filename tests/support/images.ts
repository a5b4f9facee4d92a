import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

/** What the image picker hands to the media store. */
export function toPickedFile(bytes, name = `${randomUUID()}.jpg`) {
  return { uri: `file:///photos/${name}`, base64: bytes.toString('base64') };
}

export async function createJpegFile() {
  return toPickedFile(await createImage().jpeg().toBuffer());
}
