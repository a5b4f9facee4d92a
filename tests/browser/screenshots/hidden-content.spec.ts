import { expect, test } from '@playwright/test';
import { random, range } from 'es-toolkit';

import { insertComment, insertRsvp } from '@/dev/attendance-inserts';
import { insertEvent, insertMember, insertPet, insertPlace } from '@/dev/inserts';
import { seedPhoto } from '@/dev/seed/photos';
import { DAY_MS } from '@/domain/time/durations';
import { postComment } from '@/functions/src/attendance/comments';
import { setRsvp } from '@/functions/src/attendance/rsvps';
import { askGuide } from '@/functions/src/guide/ask-guide';
import { refreshPhotoCopies } from '@/functions/src/photos/photo-copies';
import { saveReview } from '@/functions/src/places/reviews';
import { blockMember } from '@/functions/src/safety/blocks';
import { submitReport } from '@/functions/src/safety/submit-report';

import { captureScreen } from '../support/capture';
import { navigateTo, openApp, server, signIn } from '../support/device';

const AUTHOR_NAME = 'Quentin';

function callAs(userId, callable, input) {
  const identity = { userId, isModerator: false, address: 'test' };
  return callable.handleRequest({ ...server, now: Date.now() }, identity, input);
}

/** An author who appears on every surface that the viewer has, in an otherwise empty area. */
async function insertScene() {
  const position = { lat: random(44, 47), lng: random(-103, -99) };
  const viewer = await insertMember(server, { displayName: 'Vera' });
  const author = await insertMember(server, { displayName: AUTHOR_NAME });
  const place = await insertPlace(server, { ...position, name: 'Prairie Dog Park' });
  const venue = { lat: position.lat + 0.008, lng: position.lng, placeId: place.id };
  const event = await insertEvent(server, { ...venue, hostId: author.id, title: 'Corgi picnic' });
  const ownEvent = await insertEvent(server, { hostId: viewer.id, lat: 48, lng: -100 });
  const pastEvent = await insertEvent(server, {
    hostId: viewer.id,
    startAt: Date.now() - 9 * DAY_MS,
  });
  const pet = await insertPet(server, { ownerId: author.id, name: 'Waffles' });
  const photoFields = { ownerId: author.id, context: 'place', contextId: place.id };
  const photo = await seedPhoto(server, 'cat-tabby', photoFields);

  await refreshPhotoCopies(server, photo);
  await insertRsvp(server, pastEvent, author.id);
  await callAs(author.id, saveReview, { placeId: place.id, stars: 1, text: 'Too muddy' });
  await callAs(author.id, setRsvp, { eventId: ownEvent.id, state: 'interested' });
  await callAs(author.id, postComment, { eventId: ownEvent.id, commentId: 'id', text: 'Hello' });
  await callAs(viewer.id, askGuide, {
    questionId: 'question',
    text: 'any meetups?',
    center: position,
    locationName: null,
    usesMiles: true,
  });
  return { position, viewer, author, place, event, ownEvent, pastEvent, pet, photo };
}

function listSurfaces(page, { author, place, event, ownEvent, pastEvent, pet, photo }) {
  const getText = text => page.getByText(text).filter({ visible: true });
  const getImage = url => page.locator(`img[src="${url}"]`).filter({ visible: true });
  return {
    map: ['/', page.getByLabel(event.title).filter({ visible: true })],
    guide: ['/guide', getText(event.title)],
    placeThumbnail: ['/places', getImage(photo.thumbnailUrl)],
    neighbors: ['/profile', getText(AUTHOR_NAME)],
    inbox: ['/inbox', getText(ownEvent.title)],
    attendees: [`/event/${pastEvent.id}/attendees`, getText(AUTHOR_NAME)],
    reviews: [`/place/${place.id}/reviews`, getText('Too muddy')],
    placeEvents: [`/place/${place.id}`, getText(event.title)],
    gallery: [`/place/${place.id}`, getImage(photo.thumbnailUrl)],
    event: [`/event/${event.id}`, getText(event.title)],
    photo: [`/photos/${photo.id}`, getImage(photo.url)],
    pet: [`/pet/${pet.id}`, getText(pet.name)],
    member: [`/member/${author.id}`, getText(AUTHOR_NAME)],
  };
}

async function openSurface(page, url) {
  await page.evaluate(href => {
    const { router } = globalThis.device;
    if (router.canDismiss()) router.dismissAll();
    router.navigate(href);
  }, url);
  await expect(page).toHaveURL(url);
}

async function expectSurfaces(page, surfaces, isShown) {
  for (const [name, [url, locator]] of Object.entries(surfaces)) {
    await openSurface(page, url);
    await expect.soft(locator.first(), name).toBeVisible({ visible: isShown, timeout: 8000 });
  }
}

test("a block by the author hides them from the viewer's cached screens", async ({ page }) => {
  const scene = await insertScene();
  const surfaces = listSurfaces(page, scene);
  await openApp(page, { userId: scene.viewer.id, position: scene.position });
  await expectSurfaces(page, surfaces, true);

  await callAs(scene.author.id, blockMember, { userId: scene.viewer.id });
  await page.getByText('It may be hidden from you').waitFor();

  await captureScreen(page, 'safety-blocked-profile');
  await expectSurfaces(page, surfaces, false);
});

test('three reports hide an event, a photo, a review and a member', async ({ page }) => {
  const scene = await insertScene();
  const { viewer, author, place, event, photo } = scene;
  const targets = [
    { type: 'event', id: event.id },
    { type: 'photo', id: photo.id },
    { type: 'review', id: author.id, placeId: place.id },
    { type: 'user', id: author.id },
  ];
  for (const reporter of await Promise.all(range(3).map(() => insertMember(server)))) {
    for (const target of targets) {
      await callAs(reporter.id, submitReport, { target, reason: 'spam', note: '' });
    }
  }

  await openApp(page, { userId: viewer.id, position: scene.position });
  for (const [url, notice] of [
    [`/event/${event.id}`, 'This event isn’t available'],
    [`/photos/${photo.id}`, 'It may have been deleted, or it may be hidden from you.'],
    [`/place/${place.id}/reviews`, /^No reviews/],
    [`/member/${author.id}`, 'It may be hidden from you, or the member may have left'],
  ]) {
    await openSurface(page, url);
    await expect.soft(page.getByText(notice).last()).toBeVisible();
  }

  await signIn(page, author.id);
  for (const [name, url, notice] of [
    ['event', `/event/${event.id}`, 'Hidden for now'],
    ['photo', `/photos/${photo.id}`, 'Hidden after reports'],
    ['review', `/place/${place.id}/reviews`, 'Only you can see it until'],
    ['member', '/profile', 'Your profile is hidden'],
  ]) {
    await openSurface(page, url);
    await expect.soft(page.getByText(notice).last()).toBeVisible();
    await captureScreen(page, `safety-own-hidden-${name}`);
  }
});

test('a block does not hide a reported event from a moderator', async ({ page }) => {
  const author = await insertMember(server);
  const moderator = await insertMember(server, { role: 'moderator' });
  const event = await insertEvent(server, { hostId: author.id, lat: 48, lng: -100 });
  await insertComment(server, {
    eventId: event.id,
    authorId: author.id,
    text: 'Puppies for sale here',
  });
  await callAs(author.id, blockMember, { userId: moderator.id });
  await openApp(page, { userId: moderator.id });

  await navigateTo(page, '/moderation?tab=reports');
  await page.getByRole('button', { name: 'More options for Moderation' }).waitFor();
  await navigateTo(page, `/event/${event.id}`);

  await expect(page.getByText('Puppies for sale here')).toBeVisible();
});
