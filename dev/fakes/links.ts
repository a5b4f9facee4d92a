import type { LinksAdapter } from '@/adapters/links/types';

export interface FakeLinks extends LinksAdapter {
  /** What the app handed to other apps, oldest first. */
  requests: string[];
}

export function createFakeLinks(onRequest?: (request: string) => void): FakeLinks {
  const requests: string[] = [];
  async function recordRequest(request: string): Promise<void> {
    requests.push(request);
    onRequest?.(request);
  }
  return {
    requests,
    openUrl: recordRequest,
    openDirections: ({ lat, lng }) => recordRequest(`directions:${lat},${lng}`),
    openSystemSettings: () => recordRequest('settings:'),
    shareText: text => recordRequest(`share:${text}`),
  };
}
