import { createURL } from 'expo-linking';

import { AppError } from '@/domain/core/errors';
import type { Coordinates } from '@/domain/geo/coordinates';
import { showErrorToast } from '@/lib/toast';

import { useAdapters } from './use-dependencies';

export interface Links {
  /** Pass only a URL that the app built, or one from `domain/places/links.ts`. */
  openUrl: (url: string) => void;
  openDirections: (destination: Coordinates) => void;
  /** Shares `text` with a deep link to the route at `path`. */
  shareRoute: (text: string, path: string) => void;
}

function reportFailure(error: unknown): void {
  showErrorToast(new AppError('link_failed', `Opening a link failed: ${String(error)}`));
}

export function useLinks(): Links {
  const { links } = useAdapters();
  return {
    openUrl: url => void links.openUrl(url).catch(reportFailure),
    openDirections: destination => void links.openDirections(destination).catch(reportFailure),
    shareRoute: (text, path) =>
      void links.shareText(`${text}\n${createURL(path)}`).catch(reportFailure),
  };
}
