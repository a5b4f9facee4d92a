import { AppError } from '../core/errors';

export const MAX_PHOTO_SIDE_PX = 1600;
export const THUMBNAIL_SIDE_PX = 480;
export const MAX_PHOTO_KILOBYTES = 700;
export const MAX_PHOTO_BYTES = MAX_PHOTO_KILOBYTES * 1024;
export const MAX_PHOTO_BASE64_LENGTH = Math.ceil(MAX_PHOTO_BYTES / 3) * 4;

const JPEG_QUALITY_PERCENTS = [80, 60, 40, 20];

/** Returns the result of `encode` at the highest quality that `isWithinLimit` accepts. */
export async function encodeWithinLimit<Encoded>(
  encode: (qualityPercent: number) => Promise<Encoded>,
  isWithinLimit: (encoded: Encoded) => boolean
): Promise<Encoded> {
  for (const qualityPercent of JPEG_QUALITY_PERCENTS) {
    const encoded = await encode(qualityPercent);
    if (isWithinLimit(encoded)) return encoded;
  }
  throw new AppError(
    'photo_too_large',
    `The JPEG exceeds ${MAX_PHOTO_BYTES} bytes at any quality`,
    {
      maxKilobytes: MAX_PHOTO_KILOBYTES,
    }
  );
}
