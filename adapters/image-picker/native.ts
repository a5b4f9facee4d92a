import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { AppError } from '@/domain/core/errors';

import { encodeJpeg } from './encode-jpeg';
import type { ImagePickerAdapter } from './types';

/** Before Android 10 the library also asks for storage access, and rejects with this code. */
function isStorageRefusal(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function launchCamera(): Promise<ImagePickerResult> {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_denied', `The camera permission is ${status}`);
  try {
    return await launchCameraAsync({ mediaTypes: 'images' });
  } catch (error) {
    if (!isStorageRefusal(error)) throw error;
    throw new AppError('camera_denied', 'The storage permission is denied');
  }
}

/** The system's photo picker needs no permission. */
function launchLibrary(maxCount: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

export function createNativeImagePicker(): ImagePickerAdapter {
  return {
    async pickImages(source, maxCount) {
      const { assets } = await (source === 'camera' ? launchCamera() : launchLibrary(maxCount));
      return assets?.map(asset => asset.uri) ?? [];
    },
    encodeJpeg,
  };
}
