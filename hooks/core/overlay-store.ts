import { useLayoutEffect } from 'react';
import { create } from 'zustand';

interface OverlayState {
  /** The open overlays, from the lowest to the highest. */
  overlayIds: string[];
  suspendedIds: string[];
}

const useOverlayStore = create<OverlayState>(() => ({ overlayIds: [], suspendedIds: [] }));

/** Counts the calling component as the highest overlay, while it is mounted and `isEnabled`. */
export function useOverlayRegistration(overlayId: string, isEnabled: boolean): void {
  useLayoutEffect(() => {
    if (!isEnabled) return;
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () =>
      useOverlayStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter(id => id !== overlayId),
      }));
  }, [overlayId, isEnabled]);
}

export function useTopOverlayId(): string | undefined {
  return useOverlayStore(({ overlayIds, suspendedIds }) =>
    overlayIds.filter(id => !suspendedIds.includes(id)).at(-1)
  );
}

/** Hides the overlays that are open now, with their state kept, until `resumeOverlays`. */
export function suspendOverlays(): void {
  useOverlayStore.setState(({ overlayIds }) => ({ suspendedIds: overlayIds }));
}

export function resumeOverlays(): void {
  useOverlayStore.setState({ suspendedIds: [] });
}

export function useIsOverlaySuspended(overlayId: string): boolean {
  return useOverlayStore(({ suspendedIds }) => suspendedIds.includes(overlayId));
}
