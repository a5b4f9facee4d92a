import type { ImagePickerAdapter } from '@/adapters/image-picker/types';

export function createBrowserImagePicker(): ImagePickerAdapter {
  return {};
}
