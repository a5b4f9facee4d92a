import type { Coordinates } from '@/domain/geo/coordinates';

/** Hands over to other apps. Each function rejects when no app can take the request. */
export interface LinksAdapter {
  openUrl: (url: string) => Promise<void>;
  openDirections: (destination: Coordinates) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
