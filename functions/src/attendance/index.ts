import type { Endpoint } from '../core/context';
import { syncAttendeePreviews } from './attendee-previews';
import { deleteComment, postComment } from './comments';
import { deleteRsvp, setRsvp } from './rsvps';

export const attendanceEndpoints: Endpoint[] = [
  setRsvp,
  deleteRsvp,
  postComment,
  deleteComment,
  syncAttendeePreviews,
];
