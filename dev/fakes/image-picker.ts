import type { ImagePickerAdapter, JpegFile } from '@/adapters/image-picker/types';
import { AppError } from '@/domain/core/errors';

export interface FakeImagePicker extends ImagePickerAdapter {
  /** What the member picks from now on. The bytes are passed on as they are. */
  setSelection: (files: JpegFile[]) => void;
  denyCamera: () => void;
}

export function createFakeImagePicker(): FakeImagePicker {
  let selection: JpegFile[] = [];
  let isCameraDenied = false;
  return {
    setSelection(files) {
      selection = files;
    },
    denyCamera() {
      isCameraDenied = true;
    },
    async pickImages(source, maxCount) {
      if (source === 'camera' && isCameraDenied) {
        throw new AppError('camera_denied', 'The camera permission is denied');
      }
      return selection.slice(0, maxCount).map(file => file.uri);
    },
    async encodeJpeg(uri) {
      const file = selection.find(candidate => candidate.uri === uri);
      if (!file) throw new AppError('photo_unreadable', `The selection has no file ${uri}`);
      return file;
    },
  };
}
