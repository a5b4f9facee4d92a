import type { ImagePickerAdapter } from '@/adapters/image-picker/types';

export type FakeImagePicker = ImagePickerAdapter;

export function createFakeImagePicker(): FakeImagePicker {
  return {};
}
