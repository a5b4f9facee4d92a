import { accountEndpoints } from './accounts';
import { attendanceEndpoints } from './attendance';
import type { ContextFactory, Endpoint } from './core/context';
import { deleteExpiredRateLimits } from './core/rate-limit';
import { eventEndpoints } from './events';
import { guideEndpoints } from './guide';
import { serveMedia } from './media/serve-media';
import { notificationEndpoints } from './notifications';
import { photoEndpoints } from './photos';
import { placeEndpoints } from './places';
import { safetyEndpoints } from './safety';

export const ENDPOINTS: Endpoint[] = [
  ...accountEndpoints,
  ...photoEndpoints,
  ...eventEndpoints,
  ...attendanceEndpoints,
  ...notificationEndpoints,
  ...placeEndpoints,
  ...guideEndpoints,
  ...safetyEndpoints,
  serveMedia,
  deleteExpiredRateLimits,
];

/** Returns each function under its deployed name. */
export function createFunctions(
  getContext: ContextFactory,
  endpoints: Endpoint[] = ENDPOINTS
): Record<string, unknown> {
  return Object.fromEntries(
    endpoints.map(({ name, createFunction }) => [name, createFunction(getContext)])
  );
}
