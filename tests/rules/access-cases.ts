// Who may do what on each path. An operation that a case does not name is denied to everyone.
// `suspended` is the owner while suspended, and `deleted` the owner's token after deletion began.
// `listBy` names the fields that the list query filters on, with the document's own values.
import { DEVICE, PET, PROFILE, SAVED_PLACE, SETTINGS, WALK, WALK_SUMMARY } from './documents';

export const ANYONE = ['guest', 'owner', 'suspended', 'deleted', 'other', 'moderator'];
const MEMBERS = ['owner', 'suspended', 'deleted', 'other', 'moderator'];
const OWNER = ['owner', 'suspended', 'deleted'];
const OWNER_AND_MODERATOR = [...OWNER, 'moderator'];
const ACTIVE_OWNER = ['owner', 'suspended'];
const POSTING_OWNER = ['owner'];

const OWN_DOCUMENT = { get: OWNER, create: ACTIVE_OWNER, update: ACTIVE_OWNER };
const OWN_LIST = { ...OWN_DOCUMENT, list: OWNER, delete: OWNER };

function allowReads(actors) {
  return { get: actors, list: actors };
}

/** A document that only the server writes. `$owner` in `path` and in values is the owner's id. */
function describeDocument(path, data = { value: 1 }) {
  return {
    getPath: ownerId => path.replaceAll('$owner', ownerId),
    getData: ownerId => JSON.parse(JSON.stringify(data).replaceAll('$owner', ownerId)),
  };
}

function describeEvent(status, overrides = {}) {
  const data = { hostId: '$owner', status, isHidden: false, wasLiveWhenCancelled: false };
  return describeDocument('events/event-$owner', { ...data, ...overrides });
}

function describeComment(status, isHidden) {
  const data = { authorId: '$owner', status, isHidden };
  return describeDocument('events/event-$owner/comments/comment', data);
}

function describeReview(status, isHidden) {
  const data = { authorId: '$owner', status, isHidden };
  return describeDocument('places/place-$owner/reviews/$owner', data);
}

function describePhoto(status, isHidden, context = 'place') {
  const data = { ownerId: '$owner', status, isHidden, context, contextId: 'event-$owner' };
  return describeDocument('photos/photo-$owner', data);
}

/** `document` is tried while `parent` exists. */
function addParent(document, parent) {
  return { ...document, parent };
}

const LIVE_EVENT = describeEvent('live');
const HIDDEN_PROFILE = describeDocument('users/$owner', { isHidden: true });
const RSVP = describeDocument('events/event-$owner/rsvps/$owner', { userId: '$owner' });
const PET_WRITES = { create: POSTING_OWNER, update: POSTING_OWNER, delete: OWNER };

const EVENT_FIELDS = ['hostId', 'status', 'isHidden', 'wasLiveWhenCancelled'];
const TEXT_FIELDS = ['authorId', 'status', 'isHidden'];
const PHOTO_FIELDS = ['ownerId', 'status', 'isHidden', 'context', 'contextId'];

// prettier-ignore
export const ACCESS_CASES = [
  ['a profile', PROFILE, { get: ANYONE, create: POSTING_OWNER, update: POSTING_OWNER }],
  ['a hidden profile', HIDDEN_PROFILE, { get: OWNER_AND_MODERATOR }],
  ['settings with the home position', SETTINGS, OWN_DOCUMENT],
  ['the access document', describeDocument('users/$owner/private/access'), { get: OWNER }],
  ['the walk summary', WALK_SUMMARY, OWN_DOCUMENT],
  ['an unknown private document', describeDocument('users/$owner/private/other'), {}],
  ['a walk', WALK, OWN_LIST],
  ['a device with its push token', DEVICE, { ...OWN_DOCUMENT, delete: OWNER }],
  ['a saved place', SAVED_PLACE, OWN_LIST],
  ['the rejection of an event', describeDocument('users/$owner/eventRejections/id'), { get: OWNER_AND_MODERATOR }],
  ...['checkIns', 'blocks', 'guideMessages', 'notifications'].map(name => [
    `a document in ${name}`, describeDocument(`users/$owner/${name}/id`), allowReads(OWNER),
  ]),
  ['an unknown collection of a member', describeDocument('users/$owner/other/id'), {}],
  ['a pet', addParent(PET, PROFILE), { ...allowReads(MEMBERS), ...PET_WRITES }, ['ownerId']],
  ['a pet of a hidden member', addParent(PET, HIDDEN_PROFILE), { ...allowReads(OWNER_AND_MODERATOR), ...PET_WRITES }, ['ownerId']],

  ['a live event', LIVE_EVENT, allowReads(ANYONE), EVENT_FIELDS],
  ['an event cancelled while live', describeEvent('cancelled', { wasLiveWhenCancelled: true }), allowReads(ANYONE), EVENT_FIELDS],
  ['a hidden event', describeEvent('live', { isHidden: true }), allowReads(OWNER_AND_MODERATOR), EVENT_FIELDS],
  ...['pending', 'rejected', 'cancelled', 'removed'].map(status => [
    `a ${status} event`, describeEvent(status), allowReads(OWNER_AND_MODERATOR), EVENT_FIELDS,
  ]),
  ['an RSVP', addParent(RSVP, LIVE_EVENT), allowReads(MEMBERS)],

  ['a visible comment', addParent(describeComment('visible', false), LIVE_EVENT), allowReads(ANYONE), TEXT_FIELDS],
  ['a hidden comment', addParent(describeComment('visible', true), LIVE_EVENT), allowReads(OWNER_AND_MODERATOR), TEXT_FIELDS],
  ['a removed comment', addParent(describeComment('removed', false), LIVE_EVENT), allowReads(OWNER_AND_MODERATOR), TEXT_FIELDS],
  ['a visible review', describeReview('visible', false), allowReads(ANYONE), TEXT_FIELDS],
  ['a hidden review', describeReview('visible', true), allowReads(OWNER_AND_MODERATOR), TEXT_FIELDS],
  ['a removed review', describeReview('removed', false), allowReads(OWNER_AND_MODERATOR), TEXT_FIELDS],

  ['an approved photo', describePhoto('approved', false), allowReads(ANYONE), PHOTO_FIELDS],
  ...['avatar', 'pet'].flatMap(context => [
    [`a photo with context ${context}`, addParent(describePhoto('approved', false, context), PROFILE), allowReads(ANYONE), PHOTO_FIELDS],
    [`a hidden member's photo with context ${context}`, addParent(describePhoto('approved', false, context), HIDDEN_PROFILE), allowReads(OWNER_AND_MODERATOR), PHOTO_FIELDS],
  ]),
  ['a hidden photo', describePhoto('approved', true), allowReads(OWNER_AND_MODERATOR), PHOTO_FIELDS],
  ['a pending photo', describePhoto('pending', false), allowReads(OWNER_AND_MODERATOR), PHOTO_FIELDS],
  ['a rejected photo', describePhoto('rejected', false), allowReads(OWNER_AND_MODERATOR), PHOTO_FIELDS],

  ['a place', describeDocument('places/place-$owner'), allowReads(ANYONE)],
  ['a place tile', describeDocument('placeTiles/tile-$owner'), allowReads(ANYONE)],
  ['a place suggestion', describeDocument('placeSuggestions/id-$owner', { authorId: '$owner' }), allowReads(OWNER_AND_MODERATOR), ['authorId']],

  ...['reports', 'reportCases', 'suspensions', 'moderationLog'].map(name => [
    `a document in ${name}`, describeDocument(`${name}/$owner`), allowReads(['moderator']),
  ]),
  ...['mediaFiles', 'phoneCodes', 'rateLimits', 'accountDeletions', 'unknown'].map(name => [
    `a document in ${name}`, describeDocument(`${name}/$owner`), {},
  ]),
];
