import { screen, userEvent } from '@testing-library/react-native';

import { createNativeMediaStore } from '@/adapters/media-store/native';
import { createFakeAdapters } from '@/dev/fakes/adapters';

import { connectAs } from './render-app';

/** A device whose uploads reach the server as `member`. */
export async function createUploadingAdapters(member) {
  return { ...createFakeAdapters(), mediaStore: createNativeMediaStore(await connectAs(member)) };
}

export async function pickFromLibrary(adapters, files, buttonName = 'Add photos') {
  adapters.imagePicker.setSelection(files);
  await userEvent.press(await screen.findByRole('button', { name: buttonName }));
  await userEvent.press(await screen.findByRole('button', { name: /Choose from library/ }));
}
