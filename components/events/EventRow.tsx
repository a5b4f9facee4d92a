import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { PetEvent } from '@/domain/events/schemas';
import { isEventRunning } from '@/domain/events/time-filter';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import { formatAttendance } from '@/lib/format/attendance';
import { formatEventStart } from '@/lib/format/event-time';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';

import { AttendeeAvatars } from './AttendeeAvatars';
import { EventCover } from './EventCover';
import { EventStatusTag } from './EventStatusTag';

interface EventRowProps {
  event: PetEvent;
  /** Follows the time in place of the event's type, such as "Going". */
  note?: string;
  /** Precedes the title, for a numbered result. */
  titlePrefix?: string;
  /** Where the distance is measured from; the device by default. */
  origin?: Coordinates;
}

export const COVER_SIZE = 88;

/** An event in any list. A tap opens its detail. */
export function EventRow({ event, note, titlePrefix, origin }: EventRowProps): ReactNode {
  const context = useFormatContext();
  const distanceLabel = useDistanceLabel(event, origin);
  const venueName = event.placeName ?? (event.meetingPoint || event.city);
  const isLive = event.status === 'live';

  return (
    <Touchable onPress={() => router.push(`/event/${event.id}`)} style={styles.row}>
      <View style={styles.cover}>
        <EventCover type={event.type} url={event.coverThumbnailUrl} illustrationSize={54} />
      </View>
      <View style={styles.text}>
        <AppText
          variant="captionStrong"
          tone={isLive && isEventRunning(event, context.now) ? 'negative' : 'secondary'}
          numberOfLines={2}
        >
          {joinFacts(formatEventStart(event, context), note ?? t(`eventTypes.${event.type}`))}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {joinFacts(titlePrefix, event.title)}
        </AppText>
        <View style={styles.location}>
          <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.venue}>
            {venueName}
          </AppText>
          {distanceLabel ? (
            <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.distance}>
              {venueName ? `· ${distanceLabel}` : distanceLabel}
            </AppText>
          ) : null}
        </View>
        <View style={styles.attendance}>
          {isLive ? (
            <>
              <AttendeeAvatars attendees={event.attendeePreviews} size={22} maxCount={3} />
              <AppText variant="caption" tone="secondary" style={styles.text}>
                {formatAttendance(event, context.now)}
              </AppText>
            </>
          ) : (
            <EventStatusTag event={event} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: SPACE.sm },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    borderRadius: RADII.input + 2,
    overflow: 'hidden',
  },
  text: { flex: 1, gap: 1 },
  location: { flexDirection: 'row', gap: SPACE.xs },
  distance: { flexShrink: 0 },
  venue: { flexShrink: 1 },
  attendance: { marginTop: SPACE.xs, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
