import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { EventContent } from '@/domain/events/schemas';
import { getDistanceM } from '@/domain/geo/coordinates';
import { type EventChange, listChanges } from '@/domain/hosting/changes';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { formatDistance } from '@/lib/format/distance';
import type { FormatContext } from '@/lib/format/time';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { formatSchedule, formatVenue } from './format-event-content';

function formatValue(event: EventContent, change: EventChange, context: FormatContext): string {
  switch (change) {
    case 'time':
      return formatSchedule(event, context);
    case 'pin':
      return formatVenue(event);
    case 'type':
      return t(`eventTypes.${event.type}`);
    case 'capacity':
      return String(event.capacity ?? t('eventQueue.noCapacity'));
    default:
      return event[change] || t('eventQueue.emptyValue');
  }
}

interface EventChangesProps {
  before: EventContent;
  after: EventContent;
}

/** Each edited field with its approved value struck through. */
export function EventChanges({ before, after }: EventChangesProps): ReactNode {
  const context = useFormatContext();
  const { colors } = useTheme();

  return listChanges(before, after).map(change => {
    const label = t(`eventQueue.changes.${change}`);
    const oldText = formatValue(before, change, context);
    const newText =
      change === 'pin'
        ? t('eventQueue.movedBy', {
            venue: formatVenue(after),
            distance: formatDistance(getDistanceM(before, after), context),
          })
        : formatValue(after, change, context);
    return (
      <View
        key={change}
        accessible
        aria-label={t('eventQueue.changeLabel', { change: label, before: oldText, after: newText })}
        style={[styles.change, { backgroundColor: colors.fill }]}
      >
        <AppText variant="captionStrong" tone="secondary">
          {label}
        </AppText>
        <AppText variant="secondary" tone="secondary" numberOfLines={3} style={styles.oldText}>
          {oldText}
        </AppText>
        <AppText variant="secondaryStrong">{newText}</AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  change: { gap: 2, padding: SPACE.md, borderRadius: RADII.input },
  oldText: { textDecorationLine: 'line-through' },
});
