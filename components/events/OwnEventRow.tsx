import type { ReactNode } from 'react';

import { isCancelledOrRemoved } from '@/domain/events/status';
import { hasEventEnded } from '@/domain/events/time-filter';
import { useNow } from '@/hooks/core/use-format-context';
import type { OwnEvent } from '@/hooks/events/use-own-events';
import { t } from '@/locales/translate';

import { EventRow } from './EventRow';

export function OwnEventRow({ event, role }: OwnEvent): ReactNode {
  const hasEnded = hasEventEnded(event, useNow());
  const wasNotHeld = hasEnded && event.status !== 'live';
  if (wasNotHeld || isCancelledOrRemoved(event)) return <EventRow event={event} />;
  if (role === 'host') {
    return <EventRow event={event} note={t(hasEnded ? 'rsvp.hosted' : 'rsvp.hosting')} />;
  }
  return <EventRow event={event} note={hasEnded ? undefined : t(`rsvp.${role}`)} />;
}
