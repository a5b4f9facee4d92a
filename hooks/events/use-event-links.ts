import { createURL } from 'expo-linking';

import type { PetEvent } from '@/domain/events/schemas';
import { formatEventAddress } from '@/lib/format/event-location';
import { formatEventDate, formatEventTimeRange } from '@/lib/format/event-time';
import { joinFacts } from '@/lib/format/text';
import { showErrorToast } from '@/lib/toast';

import { useAdapters } from '../core/use-dependencies';
import { useFormatContext } from '../core/use-format-context';
import { useLinks } from '../core/use-links';

interface EventLinks {
  shareEvent: () => void;
  addToCalendar: () => void;
  openDirections: () => void;
}

export function useEventLinks(event: PetEvent): EventLinks {
  const { calendar } = useAdapters();
  const links = useLinks();
  const context = useFormatContext();
  const { title, startAt, endAt, timeZone } = event;
  const path = `/event/${event.id}`;
  const location = formatEventAddress(event);

  return {
    shareEvent() {
      const schedule = joinFacts(formatEventDate(event), formatEventTimeRange(event, context));
      links.shareRoute([title, schedule, location].join('\n'), path);
    },
    addToCalendar() {
      const notes = `${event.description}\n\n${createURL(path)}`.trim();
      calendar
        .openEntryForm({ title, startAt, endAt, timeZone, location, notes })
        .catch(showErrorToast);
    },
    openDirections: () => links.openDirections(event),
  };
}
