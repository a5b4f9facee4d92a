// action-helpers.ts describes the fields of an action.
import { randomUUID } from 'node:crypto';

import { insertComment, insertRsvp } from '@/dev/attendance-inserts';
import { insertMember, insertPet, insertPlace } from '@/dev/inserts';
import { insertReview } from '@/dev/review-inserts';
import { seedPhoto } from '@/dev/seed/photos';
import { uploadPhotoContract } from '@/domain/photos/contracts';
import { askGuide } from '@/functions/src/guide/ask-guide';
import { blockMember } from '@/functions/src/safety/blocks';

import {
  byRole,
  callAs,
  countDeletions,
  countDocuments,
  createPosition,
  insertRemoteEvent,
  MENU,
  PLACE_FORM_CONTROLS,
  readField,
} from './action-helpers';
import { getField, pressButton } from '../support/controls';
import { server } from '../support/device';
import { pickPhotos } from '../support/photos';

const { db } = server;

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
