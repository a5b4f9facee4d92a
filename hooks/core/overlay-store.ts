import { useLayoutEffect } from 'react';
import { create } from 'zustand';

/** The open overlays, from the lowest to the highest. */
const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Counts the calling component as the highest overlay, until it unmounts. */
export function useOverlayRegistration(overlayId: string): void {
  useLayoutEffect(() => {
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () =>
      useOverlayStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter(id => id !== overlayId),
      }));
  }, [overlayId]);
}

export function useTopOverlayId(): string | undefined {
  return useOverlayStore(({ overlayIds }) => overlayIds.at(-1));
}
