import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Sheet } from '@/components/ui/Sheet';
import type { ErrorReason } from '@/domain/core/errors';
import { SECOND_MS } from '@/domain/time/durations';
import { type LocalTime, toInstant, toLocalTime } from '@/domain/time/local-time';
import { type ActiveWalk, findFinalStop, getElapsedMs } from '@/domain/walks/active-walk';
import { findEndError } from '@/domain/walks/form';
import type { RoutePoint } from '@/domain/walks/route';
import type { Action } from '@/hooks/core/use-action';
import { useAdapters } from '@/hooks/core/use-dependencies';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { formatDuration } from '@/lib/format/time';
import { t } from '@/locales/translate';

interface EndTimeSheetProps {
  walk: ActiveWalk;
  route: RoutePoint[];
  finish: Action<number, void>;
  onClose: () => void;
}

export function EndTimeSheet({ walk, route, finish, onClose }: EndTimeSheetProps): ReactNode {
  const { clock } = useAdapters();
  const { now, timeZone } = useFormatContext();
  const [pickedEnd, setPickedEnd] = useState<LocalTime | null>(null);
  const [errorReason, setErrorReason] = useState<ErrorReason | null>(null);
  const finalStop = findFinalStop(walk, route, now);
  const suggestedEnd = finalStop ?? now;

  function finishAt(endedAt: number | null): void {
    const reason =
      endedAt === null ? 'walk_time_skipped' : findEndError(walk, endedAt, clock.getNow());
    setErrorReason(reason);
    if (reason || endedAt === null) return;
    onClose();
    void finish.run(endedAt);
  }

  return (
    <Sheet
      title={t('liveWalk.endTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('liveWalk.save')}
            onPress={() => finishAt(pickedEnd ? toInstant(pickedEnd, timeZone) : suggestedEnd)}
          />
          {(finalStop !== null || pickedEnd) && (
            <Button
              variant="outline"
              label={t('liveWalk.endNow')}
              onPress={() => finishAt(clock.getNow())}
            />
          )}
        </>
      }
    >
      <AppText tone="secondary">
        {t('liveWalk.endMessage', {
          duration: formatDuration(getElapsedMs(walk, now) / SECOND_MS),
        })}
      </AppText>
      <DateTimeField
        label={t('liveWalk.endLabel')}
        value={pickedEnd ?? toLocalTime(suggestedEnd, timeZone)}
        onChange={setPickedEnd}
        minEpochDay={toLocalTime(walk.startedAt, timeZone).epochDay}
        maxEpochDay={toLocalTime(now, timeZone).epochDay}
        hint={finalStop && !pickedEnd ? t('liveWalk.endSuggestion') : undefined}
        error={errorReason ? t(`errors.${errorReason}`) : undefined}
      />
    </Sheet>
  );
}
