import { encodeJpeg } from '@/adapters/image-picker/encode-jpeg';
import type { ImagePickerAdapter } from '@/adapters/image-picker/types';

function chooseFiles(maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])].slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** A file input stands in for both the camera and the library. */
export function createBrowserImagePicker(): ImagePickerAdapter {
  return {
    pickImages: async (_source, maxCount) =>
      (await chooseFiles(maxCount)).map(file => URL.createObjectURL(file)),
    encodeJpeg,
  };
}
