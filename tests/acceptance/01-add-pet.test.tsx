import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { insertMember } from '@/dev/inserts';
import { createJpegFile } from '@/tests/support/images';
import { createUploadingAdapters, pickFromLibrary } from '@/tests/support/photo-screens';
import { renderApp, server } from '@/tests/support/render-app';

it('shows a new pet on Profile with its two photos pending review', async () => {
  const member = await insertMember(server);
  const adapters = await createUploadingAdapters(member);
  await renderApp({ url: '/profile', member, adapters });

  await userEvent.press(await screen.findByRole('button', { name: 'Add a pet' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Koda');
  fireEvent.changeText(screen.getByLabelText('Breed'), 'husky');
  await userEvent.press(await screen.findByRole('button', { name: 'Siberian Husky' }));
  await pickFromLibrary(adapters, [await createJpegFile(), await createJpegFile()]);
  await screen.findByRole('button', { name: 'Photo 2 · Pending review' }, { timeout: 40_000 });
  expect(screen.getAllByText('Pending review')).toHaveLength(2);
  await userEvent.press(await screen.findByRole('button', { name: 'Save pet', busy: false }));

  expect(
    await screen.findByRole('button', { name: 'Koda · Siberian Husky · Pending review' })
  ).toBeOnTheScreen();
  expect(screen.getByText('My pets')).toBeOnTheScreen();
});
