import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { type ActiveWalk, isOverdue } from '@/domain/walks/active-walk';
import { useAdapters } from '@/hooks/core/use-dependencies';
import { useNow } from '@/hooks/core/use-format-context';
import { usePositionStore } from '@/hooks/location/position-store';
import { useRequestLocation } from '@/hooks/location/use-request-location';
import { useActiveWalkStore } from '@/hooks/walks/active-walk-store';
import { syncTracker } from '@/hooks/walks/sync-tracker';
import { t } from '@/locales/translate';

function TimeOnlyBanner(): ReactNode {
  const adapters = useAdapters();
  const permission = usePositionStore(state => state.permission);
  const requestLocation = useRequestLocation();

  async function enableLocation(): Promise<void> {
    await requestLocation({ isExplained: true, needsPrecision: true });
    await syncTracker(adapters);
  }

  // With the permission granted, the tracker failed because location services are off.
  const isGranted = permission === 'granted';
  return (
    <Banner
      icon="crosshairs-off"
      message={t(
        permission === 'approximate' ? 'liveWalk.timeOnlyApproximate' : 'liveWalk.timeOnly'
      )}
      action={{
        label: t(isGranted ? 'common.tryAgain' : 'liveWalk.turnOn'),
        onPress: enableLocation,
      }}
    />
  );
}

export function LiveNotices({ walk }: { walk: ActiveWalk }): ReactNode {
  const now = useNow();
  const hasWriteFailed = useActiveWalkStore(state => state.hasWriteFailed);
  const isRecording = walk.status === 'recording';
  return (
    <>
      {hasWriteFailed && (
        <Banner icon="alert-circle-outline" tone="negative" message={t('liveWalk.writeFailed')} />
      )}
      {walk.status === 'interrupted' && (
        <Banner icon="restore" message={t('liveWalk.interruptedMessage')} />
      )}
      {isRecording && !walk.isTracked && <TimeOnlyBanner />}
      {isRecording && isOverdue(walk, now) && (
        <Banner icon="clock-outline" tone="text" message={t('liveWalk.overdueMessage')} />
      )}
    </>
  );
}
