import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshPosition } from './position-store';
import { useAdapters } from '../core/use-dependencies';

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
