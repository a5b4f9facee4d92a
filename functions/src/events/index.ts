import { cancelEvent } from './cancel-event';
import { createEvent } from './create-event';
import { expirePendingEvents } from './expire-events';
import { listNeighbors } from './list-neighbors';
import { approveEvent, rejectEvent, removeEvent } from './moderate-event';
import { sendNewEventNotices, sendUnsentEventNotices } from './notices';
import { updateEvent } from './update-event';
import type { Endpoint } from '../core/context';

export const eventEndpoints: Endpoint[] = [
  createEvent,
  updateEvent,
  cancelEvent,
  approveEvent,
  rejectEvent,
  removeEvent,
  listNeighbors,
  expirePendingEvents,
  sendNewEventNotices,
  sendUnsentEventNotices,
];
