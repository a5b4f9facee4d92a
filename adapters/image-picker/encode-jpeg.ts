import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { AppError } from '@/domain/core/errors';
import {
  encodeWithinLimit,
  MAX_PHOTO_BASE64_LENGTH,
  MAX_PHOTO_SIDE_PX,
} from '@/domain/photos/limits';

import type { JpegFile } from './types';

/** Measures the decoded image, because the picker's size can be 0 or ignore the orientation. */
async function decodeResizedImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_PHOTO_SIDE_PX) return original;
    original.release();
    const size = width >= height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX };
    return await context.resize(size).renderAsync();
  } catch (error) {
    throw new AppError('photo_unreadable', `Decoding ${uri} failed: ${String(error)}`);
  } finally {
    context.release();
  }
}

/** Always re-encodes: the Android picker keeps GPS tags, and a HEIC file can be labelled JPEG. */
export async function encodeJpeg(uri: string): Promise<JpegFile> {
  const image = await decodeResizedImage(uri);

  async function saveJpeg(qualityPercent: number): Promise<JpegFile> {
    const options = { format: SaveFormat.JPEG, compress: qualityPercent / 100, base64: true };
    const file = await image.saveAsync(options);
    return { uri: file.uri, base64: file.base64 ?? '' };
  }

  try {
    return await encodeWithinLimit(saveJpeg, file => file.base64.length <= MAX_PHOTO_BASE64_LENGTH);
  } finally {
    // A decoded camera photo holds tens of megabytes that the garbage collector does not see.
    image.release();
  }
}
