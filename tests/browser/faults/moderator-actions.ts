// action-helpers.ts describes the fields of an action.
import { insertMember, insertPlace } from '@/dev/inserts';
import { suspendMember } from '@/functions/src/safety/suspensions';

import {
  callAs,
  countLogEntries,
  createName,
  createPosition,
  inDialog,
  insertCorrection,
  insertPendingEvent,
  insertPendingPhoto,
  insertRemoteEvent,
  insertReportCase,
  MENU,
  PLACE_FORM_CONTROLS,
} from './action-helpers';
import { getButton } from '../support/controls';
import { server } from '../support/device';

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
