import type { ReactNode } from 'react';

import { RowSkeletons } from '@/components/ui/Skeleton';
import type { CheckIn } from '@/domain/check-ins/schemas';
import { formatTime, formatZoneLabel } from '@/domain/time/format';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { usePlace } from '@/hooks/places/use-place';
import { joinFacts } from '@/lib/format/text';
import { formatRelativeDay } from '@/lib/format/time';

import { PlaceReferenceRow } from './PlaceReferenceRow';

export function CheckInRow({ checkIn: { placeId, createdAt } }: { checkIn: CheckIn }): ReactNode {
  const context = useFormatContext();
  const { data: place, isPending } = usePlace(placeId);
  if (isPending) return <RowSkeletons count={1} />;

  const timeZone = place?.timeZone ?? context.timeZone;
  const detail = joinFacts(
    formatRelativeDay(createdAt, timeZone, context.now),
    formatTime(createdAt, timeZone, context),
    formatZoneLabel(createdAt, timeZone, context)
  );
  return <PlaceReferenceRow placeId={placeId} place={place} detail={detail} />;
}
