import { useEffect } from 'react';
import { create } from 'zustand';

const useModeratingStore = create(() => ({ isModerating: false }));

/** True on the Moderation screen and on every screen that was opened from it. */
export function useIsModerating(): boolean {
  return useModeratingStore(state => state.isModerating);
}

/** Sets `useIsModerating` while the calling component is mounted and `isModerator` is true. */
export function useModeratingScope(isModerator: boolean): void {
  useEffect(() => {
    useModeratingStore.setState({ isModerating: isModerator });
    return () => useModeratingStore.setState({ isModerating: false });
  }, [isModerator]);
}
