import type { ClockAdapter } from '@/adapters/clock';
import type { LocationAdapter, LocationPermission, Position } from '@/adapters/location/types';
import type { Coordinates } from '@/domain/geo/coordinates';

export interface FakeLocation extends LocationAdapter {
  /** Null makes `getPosition` stay pending, as a phone without a fix does. */
  setPosition: (position: (Coordinates & Partial<Position>) | null) => void;
  /** `promptAnswer` is what the system prompt will answer. */
  setPermission: (permission: LocationPermission, promptAnswer?: LocationPermission) => void;
}

export function createFakeLocation(clock: ClockAdapter): FakeLocation {
  const watchers = new Set<(position: Position) => void>();
  let position: Position | null = null;
  let permission: LocationPermission = 'undetermined';
  let promptAnswer: LocationPermission = 'granted';

  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = promptAnswer;
      return permission;
    },
    getPosition: () => new Promise(resolve => position && resolve(position)),
    async watchPosition(onPosition) {
      watchers.add(onPosition);
      if (position) onPosition(position);
      return () => watchers.delete(onPosition);
    },
    setPosition(newPosition) {
      position = newPosition && { accuracyM: 8, timestamp: clock.getNow(), ...newPosition };
      for (const watcher of watchers) if (position) watcher(position);
    },
    setPermission(newPermission, newPromptAnswer = 'granted') {
      permission = newPermission;
      promptAnswer = newPromptAnswer;
    },
  };
}
