import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { MAX_PHOTO_BASE64_LENGTH } from '@/domain/photos/limits';

import { createNativeImagePicker } from './native';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = createNativeImagePicker();

function mockImage(size) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///saved.jpg', base64: 'AAAA' });
  const image = { ...size, saveAsync, release: jest.fn() };
  const context = {
    renderAsync: jest.fn().mockResolvedValue(image),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

beforeEach(() => jest.resetAllMocks());

describe('pickImages', () => {
  it('limits the library selection to maxCount images', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }] });

    expect(await picker.pickImages('library', 3)).toEqual(['a', 'b']);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 })
    );
  });

  it('resolves with no URIs when cancelled', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickImages('camera', 1)).toEqual([]);
  });

  it('rejects with camera_denied without the permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

    await expect(picker.pickImages('camera', 1)).rejects.toMatchObject({ reason: 'camera_denied' });
  });

  it('rejects with camera_denied when storage access is refused', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    const refusal = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    launchCameraAsync.mockRejectedValue(refusal);

    await expect(picker.pickImages('camera', 1)).rejects.toMatchObject({ reason: 'camera_denied' });
  });
});

describe('encodeJpeg', () => {
  it.each([
    [{ width: 4032, height: 3024 }, { width: 1600 }],
    [{ width: 3024, height: 4032 }, { height: 1600 }],
  ])('resizes %j to %j', async (size, expectedSize) => {
    const { context } = mockImage(size);

    await picker.encodeJpeg('file:///large.heic');

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('re-encodes a small image without enlarging it', async () => {
    const { context } = mockImage({ width: 800, height: 600 });

    expect(await picker.encodeJpeg('file:///small.jpg')).toMatchObject({
      uri: 'file:///saved.jpg',
    });
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('lowers the quality until the file is within the limit', async () => {
    const { image } = mockImage({ width: 800, height: 600 });
    image.saveAsync.mockResolvedValueOnce({ base64: 'A'.repeat(MAX_PHOTO_BASE64_LENGTH + 4) });

    await picker.encodeJpeg('file:///detailed.jpg');

    expect(image.saveAsync.mock.calls.map(([{ compress }]) => compress)).toEqual([0.8, 0.6]);
  });

  it('rejects with photo_unreadable for a file that cannot be decoded', async () => {
    mockImage({}).context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(picker.encodeJpeg('file:///cat.jpg')).rejects.toMatchObject({
      reason: 'photo_unreadable',
    });
  });
});
