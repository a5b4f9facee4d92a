import { countSpotsLeft } from '@/domain/events/capacity';
import type { PetEvent } from '@/domain/events/schemas';
import { hasEventEnded } from '@/domain/events/time-filter';
import { t } from '@/locales/translate';

import { joinFacts } from './text';

const FEW_SPOTS_COUNT = 5;

/** "9 going · 3 spots left", "12 going · Full" or "14 went". */
export function formatAttendance(event: PetEvent, now: number): string {
  const count = event.goingCount;
  if (hasEventEnded(event, now)) return t('attendance.went', { count });
  if (count === 0) return t('attendance.first');
  const spotCount = countSpotsLeft(event);
  const hasFewSpots = spotCount !== null && spotCount <= FEW_SPOTS_COUNT;
  return joinFacts(
    t('attendance.going', { count }),
    hasFewSpots &&
      (spotCount === 0 ? t('attendance.full') : t('attendance.spotsLeft', { count: spotCount }))
  );
}
