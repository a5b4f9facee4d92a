import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../core/use-dependencies';
import { refreshPosition } from './position-store';

/** Reads the position on start and on each return to the foreground. */
export function usePositionSync(): void {
  const { location } = useAdapters();
  useEffect(() => {
    void refreshPosition(location);
    return focusManager.subscribe(isFocused => {
      if (isFocused) void refreshPosition(location);
    });
  }, [location]);
}
