import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { SECOND_MS } from '@/domain/time/durations';
import {
  type ActiveWalk,
  createActiveWalk,
  getElapsedMs,
  pauseWalk,
  resumeWalk,
} from '@/domain/walks/active-walk';
import type { RoutePoint } from '@/domain/walks/route';
import { isQualifyingWalk } from '@/domain/walks/streak';
import { readDevicePreferences } from '@/lib/device-preferences';
import { playSuccessHaptic } from '@/lib/haptics';
import { createId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';

import {
  beginActiveWalk,
  discardActiveWalk,
  finishActiveWalk,
  updateActiveWalk,
  useActiveWalkStore,
} from './active-walk-store';
import { useJournal } from './use-journal';
import { confirmAction } from '../core/confirmation-store';
import { type Action, useAction } from '../core/use-action';
import { useAdapters } from '../core/use-dependencies';
import { useRequestLocation } from '../location/use-request-location';
import { useUserId } from '../session/session-store';

/** The signed-in member's walk in progress. Undefined until the stored one has been read. */
export function useActiveWalk(): ActiveWalk | null | undefined {
  const userId = useUserId();
  return useActiveWalkStore(state => (state.userId === userId ? state.walk : undefined));
}

export function useActiveRoute({ routeTail }: ActiveWalk): RoutePoint[] {
  const routeChunks = useActiveWalkStore(state => state.routeChunks);
  return useMemo(() => [...routeChunks.flat(), ...routeTail], [routeChunks, routeTail]);
}

/** Renders the component again each second while the walk is recording. */
export function useElapsedSec(walk: ActiveWalk): number {
  const { clock } = useAdapters();
  const [now, setNow] = useState(clock.getNow);
  const isRecording = walk.status === 'recording';
  useEffect(
    () => (isRecording ? clock.subscribe(SECOND_MS, () => setNow(clock.getNow())) : undefined),
    [clock, isRecording]
  );
  const instant = isRecording ? Math.max(now, walk.lastActiveAt) : Infinity;
  return Math.floor(getElapsedMs(walk, instant) / SECOND_MS);
}

export function useStartWalk(userId: string): Action<string[], void> {
  const { clock, location } = useAdapters();
  const requestLocation = useRequestLocation();

  async function startWalk(petIds: string[]): Promise<void> {
    // After a refusal the walk screen offers location, without a question before every walk.
    if ((await location.getPermission()) === 'undetermined') await requestLocation();
    const { timeZone } = readDevicePreferences();
    await beginActiveWalk(
      createActiveWalk({ id: createId(), userId, petIds }, clock.getNow(), timeZone)
    );
    playSuccessHaptic();
    router.push('/walk/live');
  }

  return useAction({ isLocal: true, perform: startWalk });
}

interface WalkControls {
  pause: Action<void, void>;
  resume: Action<void, void>;
  /** The input is the instant at which the walk ended. */
  finish: Action<number, void>;
  discard: Action<void, void>;
}

export function useWalkControls({ userId }: ActiveWalk): WalkControls {
  const { clock } = useAdapters();
  const { streak, qualifyingDates } = useJournal();

  async function finishWalk(endedAt: number): Promise<void> {
    const walk = await finishActiveWalk(endedAt);
    if (!walk) return;
    const isNewDay = streak && isQualifyingWalk(walk) && !qualifyingDates.has(walk.localDate);
    playSuccessHaptic();
    router.replace({
      pathname: '/walk/[id]',
      params: { id: walk.id, outcome: isNewDay ? 'streak' : 'saved' },
    });
  }

  async function discardWalk(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('liveWalk.discardTitle'),
      message: t('liveWalk.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('liveWalk.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardActiveWalk(userId);
    goBack();
  }

  return {
    pause: useAction({
      isLocal: true,
      perform: () => updateActiveWalk(walk => pauseWalk(walk, clock.getNow())),
    }),
    resume: useAction({
      isLocal: true,
      perform: () => updateActiveWalk(walk => resumeWalk(walk, clock.getNow())),
    }),
    finish: useAction({ isLocal: true, perform: finishWalk }),
    discard: useAction({ isLocal: true, perform: discardWalk }),
  };
}
