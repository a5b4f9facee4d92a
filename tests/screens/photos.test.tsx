import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertMember, insertPet, insertPhoto } from '@/dev/inserts';
import { getAccessRef, getPets } from '@/functions/src/core/collections';
import { getMemberSource } from '@/services/members';
import { getPendingPhotosSource, getPhotoSource, reviewPhoto } from '@/services/photos';
import { createJpegFile, toPickedFile } from '@/tests/support/images';
import { createUploadingAdapters, pickFromLibrary } from '@/tests/support/photo-screens';
import { connectAs, renderApp, server } from '@/tests/support/render-app';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, busy: false }));
}

async function insertPetWithPhoto(ownerId, photoFields = {}) {
  const petId = `pet-of-${ownerId}`;
  const photo = await insertPhoto(server, {
    ownerId,
    context: 'pet',
    contextId: petId,
    ...photoFields,
  });
  const pet = await insertPet(server, { id: petId, ownerId, photoIds: [photo.id] });
  return { pet, photo };
}

describe('the pet form', () => {
  it('refuses a text file named cat.jpg and keeps its values', async () => {
    const member = await insertMember(server);
    const adapters = await createUploadingAdapters(member);
    await renderApp({ url: '/pet/new', member, adapters });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Miso');

    await pickFromLibrary(adapters, [toPickedFile(Buffer.from('Not a cat'), 'cat.jpg')]);

    expect(await screen.findByText(/That file isn’t a photo we can read/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Miso');
  });

  it('retries a failed upload', async () => {
    const { adapters } = await renderApp({ url: '/pet/new', member: await insertMember(server) });
    adapters.mediaStore.failNextUpload();
    await pickFromLibrary(adapters, [await createJpegFile()]);

    await pressButton('Upload failed');
    await pressButton('Retry the upload');

    expect(await screen.findByLabelText('Photo 1 · Main · Pending review')).toBeOnTheScreen();
  });

  it('asks before saving without a failed upload', async () => {
    const { adapters } = await renderApp({ url: '/pet/new', member: await insertMember(server) });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Miso');
    adapters.mediaStore.failNextUpload();
    await pickFromLibrary(adapters, [await createJpegFile()]);
    await screen.findByLabelText('Upload failed');

    await pressButton('Save pet');

    expect(await screen.findByText('A photo didn’t upload')).toBeOnTheScreen();
  });

  it('saves the chosen main photo first', async () => {
    const member = await insertMember(server);
    const pet = await insertPet(server, { ownerId: member.id, photoIds: ['first', 'second'] });
    await renderApp({ url: `/pet/${pet.id}/edit`, member });

    await pressButton('Photo 2');
    await pressButton('Make this the main photo');
    await pressButton('Save pet');

    await screen.findByText('Biscuit is saved');
    const savedPet = (await getPets(server.db).doc(pet.id).get()).data();
    expect(savedPet.photoIds).toEqual(['second', 'first']);
  });

  it('opens with a change that another device made', async () => {
    const member = await insertMember(server);
    const pet = await insertPet(server, { ownerId: member.id, name: 'Clover' });
    await renderApp({ url: `/pet/${pet.id}`, member });
    await screen.findByRole('button', { name: 'Edit Clover' });
    await insertPet(server, { ...pet, name: 'Thistle' });

    await pressButton('Edit Thistle');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Thistle');
  });

  it('leads to the system settings when the camera is denied', async () => {
    const { adapters } = await renderApp({ url: '/pet/new', member: await insertMember(server) });
    adapters.imagePicker.denyCamera();

    await pressButton('Add photos');
    await pressButton(/Take a photo/);
    await pressButton('Open Settings');

    await waitFor(() => expect(adapters.links.requests).toEqual(['settings:']));
  });
});

describe('a pet’s screen', () => {
  it('tells the owner that a photo is hidden after reports', async () => {
    const member = await insertMember(server);
    const { pet } = await insertPetWithPhoto(member.id, { isHidden: true });

    await renderApp({ url: `/pet/${pet.id}`, member });

    expect(await screen.findByText('Hidden after reports')).toBeOnTheScreen();
  });

  it('leaves out a listed photo that another member uploaded', async () => {
    const owner = await insertMember(server);
    const { pet, photo } = await insertPetWithPhoto(owner.id);
    const target = { context: 'pet', contextId: pet.id };
    const foreignPhoto = await insertPhoto(server, { ...target, ownerId: 'other' });
    await insertPet(server, { ...pet, photoIds: [foreignPhoto.id, photo.id] });

    await renderApp({ url: `/pet/${pet.id}`, member: await insertMember(server) });

    expect(await screen.findAllByLabelText(/^Photo \d of Biscuit/)).toHaveLength(1);
  });
});

it.each([
  ['pet', ({ pet }) => `/pet/${pet.id}`, 'This pet isn’t here'],
  ['photo', ({ photo }) => `/photos/${photo.id}`, 'This photo isn’t available'],
])('hides a blocked member’s %s behind a link', async (_kind, getUrl, expectedTitle) => {
  const [member, owner] = await Promise.all([insertMember(server), insertMember(server)]);
  await getAccessRef(server.db, member.id).set({ hiddenUserIds: [owner.id], isSuspended: false });

  await renderApp({ url: getUrl(await insertPetWithPhoto(owner.id)), member });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

describe('the profile form', () => {
  it('asks before closing with a failed avatar upload', async () => {
    const { adapters } = await renderApp({ url: '/profile', member: await insertMember(server) });
    act(() => router.push('/settings/profile'));
    adapters.mediaStore.failNextUpload();
    await pickFromLibrary(adapters, [await createJpegFile()], 'Add a photo');
    await screen.findByLabelText('Upload failed');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('an uploaded avatar', () => {
  let owner;
  let photoId;
  let url;
  let moderatorClients;

  beforeEach(async () => {
    owner = await insertMember(server);
    photoId = `avatar-of-${owner.id}`;
    moderatorClients = await connectAs(await insertMember(server, { role: 'moderator' }));
    const { mediaStore } = await createUploadingAdapters(owner);
    url = await mediaStore.upload(await createJpegFile(), {
      photoId,
      context: 'avatar',
      contextId: owner.id,
    });
  });

  async function readAsThirdMember() {
    const firebase = await connectAs(await insertMember(server));
    const photo = await getPhotoSource(firebase, photoId).fetch();
    const { avatarUrl } = await getMemberSource(firebase, owner.id).fetch();
    return { photo, avatarUrl };
  }

  it('reaches the moderators’ queue', async () => {
    const { createdAt } = await getPhotoSource(moderatorClients, photoId).fetch();
    // Other tests leave older photos in the queue, which can fill its first page.
    const cursor = [createdAt - 1, photoId];

    const { items } = await getPendingPhotosSource(moderatorClients).fetchPage(cursor);

    expect(items.map(photo => photo.id)).toContain(photoId);
  });

  it('is marked as pending on its owner’s profile', async () => {
    await renderApp({ url: '/profile', member: owner });

    expect(await screen.findByText('Photo pending review')).toBeOnTheScreen();
  });

  it('is not readable by a third member before approval', async () => {
    expect(await readAsThirdMember()).toEqual({ photo: null, avatarUrl: null });
  });

  it('is served to a third member after approval', async () => {
    await reviewPhoto(moderatorClients, { photoId, url, decision: 'approve' });

    const { avatarUrl } = await readAsThirdMember();

    expect((await fetch(avatarUrl)).headers.get('content-type')).toBe('image/jpeg');
  });
});
