import type { ImagePickerAdapter } from './types';

export function createNativeImagePicker(): ImagePickerAdapter {
  return {};
}
