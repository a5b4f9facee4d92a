import sharp from 'sharp';

import { AppError } from '@/domain/core/errors';
import {
  encodeWithinLimit,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_SIDE_PX,
  THUMBNAIL_SIDE_PX,
} from '@/domain/photos/limits';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** A small file can declare a size that would exhaust the function's memory. */
const MAX_INPUT_PIXEL_COUNT = 25_000_000;

interface EncodedImage {
  bytes: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

/** sharp writes no metadata unless asked to, so the output has no EXIF, GPS or XMP data. */
async function encodeImage(
  input: Buffer,
  maxSidePx: number,
  quality?: number
): Promise<EncodedImage> {
  try {
    const { data, info } = await sharp(input, {
      autoOrient: true,
      limitInputPixels: MAX_INPUT_PIXEL_COUNT,
    })
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality })
      .toBuffer({ resolveWithObject: true });
    return { bytes: new Uint8Array(data), width: info.width, height: info.height };
  } catch (error) {
    throw new AppError('photo_unreadable', `Decoding the JPEG failed: ${String(error)}`);
  }
}

/** The thumbnail is made here, so that it cannot differ from the photo that a moderator approves. */
export async function sanitizeJpeg(
  input: Buffer
): Promise<{ image: EncodedImage; thumbnail: EncodedImage }> {
  // This keeps sharp's other decoders, such as SVG, away from uploads.
  if (!input.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new AppError('photo_unreadable', 'The upload does not start with the JPEG signature');
  }
  const image = await encodeWithinLimit(
    quality => encodeImage(input, MAX_PHOTO_SIDE_PX, quality),
    ({ bytes }) => bytes.length <= MAX_PHOTO_BYTES
  );
  return { image, thumbnail: await encodeImage(input, THUMBNAIL_SIDE_PX) };
}
