// Each function stores what its action needs, and describes the action:
// - `url`, then the controls to `open` and the `fields` to fill, lead to it;
// - the controls to `submit`, or `send`, start it, and those to `retry` when they differ;
// - `hasInlineError` when the screen shows its error, and not a toast;
// - `endpoint` ends the URL of its request;
// - `countEffects` counts what it changed, which must end as `effectCount`, or 1;
// - `finalMessage` is for a retry that the server rightly refuses.
// A control is a button's name, or a function from the page to a locator.
import { randomInt, randomUUID } from 'node:crypto';

import { insertComment, insertRsvp } from '@/dev/attendance-inserts';
import { readOutbox } from '@/dev/fakes/senders';
import { insertEvent, insertMember, insertPet, insertPlace } from '@/dev/inserts';
import { insertReview } from '@/dev/review-inserts';
import { seedPhoto } from '@/dev/seed/photos';
import { getCurrentStack, getOrigin } from '@/dev/stack';
import { getTestEmail, TEST_PASSWORD } from '@/dev/test-logins';
import { uploadPhotoContract } from '@/domain/photos/contracts';
import { MINUTE_MS } from '@/domain/time/durations';
import { askGuide } from '@/functions/src/guide/ask-guide';
import { getPlaceSuggestions } from '@/functions/src/places/collections';
import { blockMember } from '@/functions/src/safety/blocks';
import { getReportCaseRef } from '@/functions/src/safety/collections';
import { submitReport } from '@/functions/src/safety/submit-report';
import { suspendMember } from '@/functions/src/safety/suspensions';

import { getButton, getField, pressButton } from '../support/controls';
import { server } from '../support/device';
import { pickPhotos } from '../support/photos';

const { db } = server;
const MENU = /^More options for/;

/** In Nebraska, away from the seeded cities. */
function createPosition() {
  return { lat: 41 + Math.random(), lng: -101 + Math.random() };
}

function createName(prefix) {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

function callAs({ id, role }, callable, input) {
  const identity = { userId: id, isModerator: role === 'moderator', address: 'test' };
  return callable.handleRequest({ ...server, now: Date.now() }, identity, input);
}

function inDialog(name) {
  return page => getButton(page.getByRole('dialog'), name);
}

function byRole(role, name) {
  return page => page.getByRole(role, { name }).last();
}

async function countDocuments(path, fields = {}) {
  let query = db.collection(path);
  for (const [name, value] of Object.entries(fields)) query = query.where(name, '==', value);
  return (await query.get()).size;
}

/** For a collection that held one matching document. */
async function countDeletions(path, fields) {
  return 1 - (await countDocuments(path, fields));
}

async function readField(path, name) {
  return (await db.doc(path).get()).get(name);
}

function countLogEntries(moderator) {
  return countDocuments('moderationLog', { moderatorId: moderator.id });
}

function countSessions(page) {
  return page.evaluate(
    () => Object.keys(localStorage).filter(key => key.startsWith('firebase:authUser')).length
  );
}

async function countResetLinks(email) {
  const stack = getCurrentStack();
  const url = `${getOrigin(stack, 'auth')}/emulator/v1/projects/${stack.projectId}/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return oobCodes.filter(code => code.email === email).length;
}

function createPhoneNumber() {
  return `+1312555${randomInt(1000, 10_000)}`;
}

async function insertRemoteEvent(overrides) {
  const hostId = (await insertMember(server)).id;
  return insertEvent(server, { ...createPosition(), hostId, ...overrides });
}

// Each queue shows its earliest item first, and holds the items of other tests.
function insertPendingEvent() {
  const startAt = Date.now() + 10 * MINUTE_MS;
  return insertRemoteEvent({ title: createName('Fetch club'), status: 'pending', startAt });
}

async function insertPendingPhoto() {
  const owner = await insertMember(server, { displayName: createName('Dana') });
  const fields = { ownerId: owner.id, context: 'avatar', contextId: owner.id };
  await seedPhoto(server, 'cat-tabby', { ...fields, status: 'pending', createdAt: 0 });
  return owner;
}

async function insertCorrection() {
  const place = await insertPlace(server, { ...createPosition(), name: createName('Park') });
  const id = randomUUID();
  await getPlaceSuggestions(db)
    .doc(id)
    .set({
      id,
      authorId: (await insertMember(server)).id,
      placeId: place.id,
      placeName: place.name,
      changes: { address: 'County Road 12' },
      note: '',
      status: 'pending',
      createdAt: 0,
    });
  return place;
}

async function insertReportCase() {
  const target = { type: 'event', id: (await insertRemoteEvent()).id };
  await callAs(await insertMember(server), submitReport, { target, reason: 'spam', note: '' });
  await getReportCaseRef(db, target).update({ openedAt: 0 });
  return page => page.getByTestId(`report-case-${target.id}`);
}

const PLACE_FORM_CONTROLS = ['Park', 'Drop a pin', 'Use this spot'];

export const GUEST_ACTIONS = {
  async 'sign in'() {
    const email = getTestEmail((await insertMember(server)).id);
    return {
      url: '/auth/email',
      fields: { 'E-mail': email, Password: TEST_PASSWORD },
      submit: ['Sign in'],
      retry: ['Try again'],
      endpoint: 'accounts:signInWithPassword',
      countEffects: countSessions,
    };
  },
  'sign up'() {
    const email = getTestEmail(randomUUID());
    return {
      url: '/auth/email',
      open: [byRole('tab', 'Create account')],
      fields: { 'E-mail': email, Password: TEST_PASSWORD },
      submit: ['Create account'],
      retry: ['Try again'],
      endpoint: 'accounts:signUp',
      finalMessage: /already has an account/,
      countEffects: async () => (await server.auth.getUsers([{ email }])).users.length,
    };
  },
  async 'reset a password'() {
    const email = getTestEmail((await insertMember(server)).id);
    return {
      url: '/auth/reset-password',
      fields: { 'E-mail': email },
      submit: ['Send link'],
      retry: ['Try again'],
      endpoint: 'accounts:sendOobCode',
      countEffects: () => countResetLinks(email),
      // Firebase sends a link for each request, the one whose response was lost included.
      effectCount: 2,
    };
  },
  'request a phone code'() {
    const phone = createPhoneNumber();
    return {
      url: '/auth/phone',
      fields: { 'Phone number': phone },
      submit: ['Send code'],
      retry: ['Try again'],
      endpoint: '/requestCode',
      finalMessage: /Enter your code/,
      countEffects: async () => (await readOutbox(db, phone)).length,
    };
  },
};

export const MEMBER_ACTIONS = {
  'save the profile': ({ id }) => ({
    url: '/settings/profile',
    fields: { 'Your name': `Robin ${id.slice(0, 8)}` },
    submit: ['Save'],
    endpoint: ':commit',
    countEffects: () => countDocuments('users', { displayName: `Robin ${id.slice(0, 8)}` }),
  }),
  'change a preference': ({ id }) => ({
    url: '/settings',
    submit: [byRole('switch', /to neighbours/)],
    endpoint: ':commit',
    countEffects: () => countDocuments(`users/${id}/private`, { isVisibleToNeighbors: false }),
  }),
  'add a pet': ({ id }) => ({
    url: '/pet/new',
    fields: { Name: 'Pepper' },
    submit: ['Save pet'],
    endpoint: ':commit',
    countEffects: () => countDocuments('pets', { ownerId: id }),
  }),
  'edit a pet': async ({ id }) => ({
    url: `/pet/${(await insertPet(server, { ownerId: id })).id}/edit`,
    fields: { Name: 'Pepper' },
    submit: ['Save pet'],
    endpoint: ':commit',
    countEffects: () => countDocuments('pets', { ownerId: id, name: 'Pepper' }),
  }),
  'delete a pet': async ({ id }) => ({
    url: `/pet/${(await insertPet(server, { ownerId: id })).id}`,
    submit: [MENU, 'Delete pet', 'Delete pet'],
    endpoint: ':commit',
    countEffects: () => countDeletions('pets', { ownerId: id }),
  }),
  'upload a photo': ({ id }) => ({
    url: '/pet/new',
    fields: { Name: 'Pepper' },
    send: page => pickPhotos(page, 'Add photos', ['cat-tabby']),
    retry: [/Upload failed|Still uploading/, 'Retry the upload'],
    hasInlineError: true,
    // A slow upload says so, and goes on until its own timeout.
    spinnerTimeoutMs: uploadPhotoContract.timeoutMs,
    endpoint: '/uploadPhoto',
    countEffects: () => countDocuments('photos', { ownerId: id }),
  }),
  async 'delete a photo'({ id }) {
    const fields = { ownerId: id, context: 'pet', contextId: randomUUID() };
    const photo = await seedPhoto(server, 'cat-tabby', fields);
    await insertPet(server, { id: fields.contextId, ownerId: id, photoIds: [photo.id] });
    return {
      url: `/pet/${fields.contextId}`,
      open: ['Photo 1 of Biscuit'],
      submit: [MENU, 'Delete photo', 'Delete photo'],
      retry: ['Photo 1 of Biscuit', MENU, 'Delete photo', 'Delete photo'],
      endpoint: '/deletePhoto',
      countEffects: () => countDeletions('photos', { ownerId: id }),
    };
  },
  'host an event': ({ id }) => ({
    url: '/host?lat=41.5&lng=-100.5',
    open: ['Use this spot'],
    fields: { Title: 'Puppy social' },
    submit: ['Submit event'],
    endpoint: '/createEvent',
    countEffects: () => countDocuments('events', { hostId: id }),
  }),
  async 'edit an event'({ id }) {
    const event = await insertRemoteEvent({ hostId: id });
    return {
      url: `/host?eventId=${event.id}`,
      fields: { Title: 'Puppy social' },
      submit: ['Save changes'],
      endpoint: '/updateEvent',
      countEffects: async () => (await readField(`events/${event.id}`, 'revision')) - 1,
    };
  },
  async 'cancel an event'({ id }) {
    const event = await insertRemoteEvent({ hostId: id });
    const attendee = await insertMember(server);
    await insertRsvp(server, event, attendee.id);
    return {
      url: `/event/${event.id}`,
      submit: [MENU, 'Cancel event', 'Cancel event'],
      endpoint: '/cancelEvent',
      countEffects: () => countDocuments(`users/${attendee.id}/notifications`),
    };
  },
  async 'go to an event'() {
    const event = await insertRemoteEvent();
    return {
      url: `/event/${event.id}`,
      submit: ['Going'],
      endpoint: '/setRsvp',
      countEffects: () => readField(`events/${event.id}`, 'goingCount'),
    };
  },
  async 'withdraw an RSVP'({ id }) {
    const event = await insertRemoteEvent({ goingCount: 2 });
    await insertRsvp(server, event, id);
    return {
      url: `/event/${event.id}`,
      submit: ['Change your RSVP', /^Can’t go/],
      endpoint: '/deleteRsvp',
      countEffects: async () => 2 - (await readField(`events/${event.id}`, 'goingCount')),
    };
  },
  async 'post a comment'() {
    const event = await insertRemoteEvent();
    return {
      url: `/event/${event.id}/comments`,
      fields: { 'Your comment': 'Is there parking?' },
      submit: ['Post comment'],
      endpoint: '/postComment',
      countEffects: () => countDocuments(`events/${event.id}/comments`),
    };
  },
  async 'delete a comment'({ id }) {
    const event = await insertRemoteEvent();
    await insertComment(server, { eventId: event.id, authorId: id });
    return {
      url: `/event/${event.id}/comments`,
      submit: [MENU, 'Delete comment', 'Delete'],
      endpoint: '/deleteComment',
      countEffects: () => countDeletions(`events/${event.id}/comments`, { status: 'visible' }),
    };
  },
  'save a place': async ({ id }) => ({
    url: `/place/${(await insertPlace(server, createPosition())).id}`,
    submit: [/^Save /],
    endpoint: ':commit',
    countEffects: () => countDocuments(`users/${id}/savedPlaces`),
  }),
  async 'unsave a place'({ id }) {
    const place = await insertPlace(server, createPosition());
    await db.doc(`users/${id}/savedPlaces/${place.id}`).set({ createdAt: Date.now() });
    return {
      url: `/place/${place.id}`,
      submit: [/from saved places$/],
      endpoint: ':commit',
      countEffects: () => countDeletions(`users/${id}/savedPlaces`),
    };
  },
  async 'check in'({ id }) {
    const position = createPosition();
    return {
      url: `/place/${(await insertPlace(server, position)).id}`,
      position,
      submit: ['Check in'],
      endpoint: '/createCheckIn',
      countEffects: () => countDocuments(`users/${id}/checkIns`),
    };
  },
  async 'write a review'() {
    const place = await insertPlace(server, createPosition());
    return {
      url: `/place/${place.id}/review`,
      open: [byRole('radio', '4 stars')],
      fields: { 'Your review (optional)': 'Kind and quick.' },
      submit: ['Post review'],
      endpoint: '/saveReview',
      countEffects: async () => (await readField(`places/${place.id}`, 'starCounts'))[3],
    };
  },
  async 'delete a review'({ id }) {
    const place = await insertPlace(server, createPosition());
    await insertReview(server, { placeId: place.id, authorId: id, stars: 4 });
    return {
      url: `/place/${place.id}/reviews`,
      submit: [MENU, 'Delete your review', 'Delete'],
      endpoint: '/deleteReview',
      countEffects: async () => 1 - (await readField(`places/${place.id}`, 'starCounts'))[3],
    };
  },
  'suggest a place': ({ id }) => ({
    url: '/place/new',
    position: createPosition(),
    open: PLACE_FORM_CONTROLS,
    fields: { Name: 'Sniff Trail' },
    submit: ['Send suggestion'],
    endpoint: '/suggestPlace',
    countEffects: () => countDocuments('placeSuggestions', { authorId: id }),
  }),
  'suggest a correction': async ({ id }) => ({
    url: `/place/${(await insertPlace(server, createPosition())).id}/edit`,
    fields: { 'Note for the moderators (optional)': 'Closed for the winter' },
    submit: ['Send suggestion'],
    endpoint: '/suggestCorrection',
    countEffects: () => countDocuments('placeSuggestions', { authorId: id }),
  }),
  'ask the guide': ({ id }) => ({
    url: '/guide',
    async send(page) {
      await getField(page, 'Ask the guide').fill('Groomer near me');
      await pressButton(page, 'Send');
    },
    retry: ['Try again'],
    hasInlineError: true,
    endpoint: '/askGuide',
    countEffects: () => countDocuments(`users/${id}/guideMessages`, { role: 'user' }),
  }),
  async 'clear the guide’s history'(member) {
    const question = { questionId: randomUUID(), text: 'Vet', locationName: null, usesMiles: true };
    await callAs(member, askGuide, { ...question, center: createPosition() });
    return {
      url: '/guide',
      submit: [MENU, /Clear history/, 'Clear history'],
      endpoint: '/clearGuideHistory',
      countEffects: () => countDeletions(`users/${member.id}/guideMessages`, { role: 'user' }),
    };
  },
  'report a member': async ({ id }) => ({
    url: `/member/${(await insertMember(server)).id}`,
    open: [MENU, 'Report member', byRole('radio', 'Spam or a scam')],
    fields: { 'Note (optional)': 'Keeps advertising puppies.' },
    submit: ['Send report'],
    endpoint: '/submitReport',
    countEffects: () => countDocuments('reports', { reporterId: id }),
  }),
  'block a member': async ({ id }) => ({
    url: `/member/${(await insertMember(server)).id}`,
    submit: [MENU, /^Block /, 'Block'],
    endpoint: '/blockMember',
    countEffects: () => countDocuments(`users/${id}/blocks`),
  }),
  async 'unblock a member'(member) {
    await callAs(member, blockMember, { userId: (await insertMember(server)).id });
    return {
      url: '/settings/blocked',
      submit: ['Unblock Alex', 'Unblock'],
      endpoint: '/unblockMember',
      countEffects: () => countDeletions(`users/${member.id}/blocks`),
    };
  },
  'delete the account': ({ id }) => ({
    url: '/settings/delete-account',
    submit: [/^(Delete my account|Try again)$/, 'Delete for good'],
    hasInlineError: true,
    // After the lost response there is no account whose token could be replaced.
    deletesLogin: true,
    endpoint: '/deleteAccount',
    countEffects: async () => (await server.auth.getUsers([{ uid: id }])).notFound.length,
  }),
};

/** The moderation log has one entry for each decision, so it counts the effects. */
function defineModeratorAction(endpoint, arrangeAction) {
  return async moderator => ({
    endpoint,
    countEffects: () => countLogEntries(moderator),
    ...(await arrangeAction()),
  });
}

export const MODERATOR_ACTIONS = {
  'approve an event': defineModeratorAction('/approveEvent', async () => ({
    url: '/moderation?tab=events',
    submit: [`Approve ${(await insertPendingEvent()).title}`],
  })),
  'reject an event': defineModeratorAction('/rejectEvent', async () => ({
    url: '/moderation?tab=events',
    open: [`Reject ${(await insertPendingEvent()).title}`],
    fields: { Reason: 'Please say where to meet.' },
    submit: ['Reject event'],
  })),
  'remove an event': defineModeratorAction('/removeEvent', async () => ({
    url: `/event/${(await insertRemoteEvent()).id}`,
    submit: [MENU, 'Remove event', 'Remove event'],
  })),
  'approve a photo': defineModeratorAction('/reviewPhoto', async () => ({
    url: '/moderation?tab=photos',
    submit: [`Approve the photo from ${(await insertPendingPhoto()).displayName}`],
  })),
  'reject a photo': defineModeratorAction('/reviewPhoto', async () => ({
    url: '/moderation?tab=photos',
    submit: [`Reject the photo from ${(await insertPendingPhoto()).displayName}`, 'Reject photo'],
  })),
  'approve a suggestion': defineModeratorAction('/approveSuggestion', async () => ({
    url: '/moderation?tab=places',
    submit: [`Approve: ${(await insertCorrection()).name}`],
    // The log lists the approval and the edit of the place.
    effectCount: 2,
  })),
  'reject a suggestion': defineModeratorAction('/rejectSuggestion', async () => ({
    url: '/moderation?tab=places',
    submit: [`Reject: ${(await insertCorrection()).name}`, 'Reject'],
  })),
  'dismiss reports': defineModeratorAction('/decideReportCase', async () => {
    const getCard = await insertReportCase();
    return {
      url: '/moderation?tab=reports',
      submit: [page => getButton(getCard(page), 'Dismiss')],
    };
  }),
  'remove reported content': defineModeratorAction('/decideReportCase', async () => {
    const getCard = await insertReportCase();
    return {
      url: '/moderation?tab=reports',
      submit: [page => getButton(getCard(page), 'Remove'), inDialog('Remove')],
    };
  }),
  'suspend a member': defineModeratorAction('/suspendMember', async () => ({
    url: `/member/${(await insertMember(server)).id}`,
    submit: [MENU, /^Suspend /, 'Suspend'],
  })),
  'restore a member': defineModeratorAction('/restoreMember', async () => {
    const member = await insertMember(server, { displayName: createName('Victor') });
    const otherModerator = await insertMember(server, { role: 'moderator' });
    await callAs(otherModerator, suspendMember, { userId: member.id });
    return { url: '/moderation/suspended', submit: [`Restore ${member.displayName}`, 'Restore'] };
  }),
  'add a place': defineModeratorAction('/addPlace', () => ({
    url: '/place/new',
    position: createPosition(),
    open: PLACE_FORM_CONTROLS,
    fields: { Name: 'Sniff Trail' },
    submit: ['Add place'],
  })),
  'edit a place': defineModeratorAction('/editPlace', async () => ({
    url: `/place/${(await insertPlace(server, createPosition())).id}/edit`,
    fields: { Name: 'Sniff Trail' },
    submit: [/^Save/],
  })),
  'remove a place': defineModeratorAction('/setPlaceRemoved', async () => ({
    url: `/place/${(await insertPlace(server, createPosition())).id}`,
    submit: [MENU, 'Remove place', 'Remove place'],
  })),
};
