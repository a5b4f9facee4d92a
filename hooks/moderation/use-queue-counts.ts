import { useEventQueueCount } from './use-event-queue';
import { usePhotoQueueCount } from './use-photo-queue';
import { usePlaceQueueCount } from './use-place-queue';
import { useReportQueueCount } from './use-report-queue';

export const QUEUE_NAMES = ['events', 'photos', 'reports', 'places'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** Each queue's size for display, such as "7" or "99+", or null until it has loaded. */
export function useQueueCounts(): Record<QueueName, string | null> {
  return {
    events: useEventQueueCount(),
    photos: usePhotoQueueCount(),
    reports: useReportQueueCount(),
    places: usePlaceQueueCount(),
  };
}
