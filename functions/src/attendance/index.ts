import { syncAttendeePreviews } from './attendee-previews';
import { deleteComment, postComment } from './comments';
import { deleteRsvp, setRsvp } from './rsvps';
import type { Endpoint } from '../core/context';

export const attendanceEndpoints: Endpoint[] = [
  setRsvp,
  deleteRsvp,
  postComment,
  deleteComment,
  syncAttendeePreviews,
];
