import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { PetEvent } from '@/domain/events/schemas';
import { isOpenForRsvps } from '@/domain/rsvps/rules';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useEventLinks } from '@/hooks/events/use-event-links';
import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import { formatEventDate, formatEventTimeRange } from '@/lib/format/event-time';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { AttendanceRow } from './AttendanceRow';
import { DateTile } from './DateTile';
import { HostRow } from './HostRow';

export function EventFacts({ event, isHost }: { event: PetEvent; isHost: boolean }): ReactNode {
  const context = useFormatContext();
  const links = useEventLinks(event);
  const distanceLabel = useDistanceLabel(event);
  const { placeName, meetingPoint, city } = event;
  const showsAttendance = event.status === 'live' || event.goingCount + event.interestedCount > 0;

  return (
    <View style={styles.facts}>
      <ListRow
        leading={<DateTile event={event} />}
        title={formatEventDate(event)}
        subtitle={formatEventTimeRange(event, context)}
        trailing={
          isOpenForRsvps(event, context.now) && (
            <IconButton
              icon="calendar-plus"
              accessibilityLabel={t('eventDetail.addToCalendar')}
              onPress={links.addToCalendar}
              style={styles.rowAction}
            />
          )
        }
      />
      <ListRow
        icon="map-marker-outline"
        title={placeName || city || t('eventDetail.pinnedSpot')}
        subtitle={joinFacts(meetingPoint || (placeName && city), distanceLabel)}
        trailing={
          <IconButton
            icon="directions"
            accessibilityLabel={t('common.directions')}
            onPress={links.openDirections}
            style={styles.rowAction}
          />
        }
      />
      <HostRow hostId={event.hostId} isHost={isHost} />
      {showsAttendance && (
        <>
          <View style={styles.divider}>
            <Divider />
          </View>
          <AttendanceRow event={event} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { marginTop: -SPACE.md, marginBottom: -SPACE.xs },
  rowAction: { marginRight: -SPACE.md },
  divider: { marginVertical: SPACE.xs },
});
