import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { OpenStatusLine } from '@/components/places/OpenStatusLine';
import { WeekHours } from '@/components/places/WeekHours';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Place } from '@/domain/places/schemas';
import { formatZoneLabel } from '@/domain/time/format';
import { getWeekdayIndex, toLocalTime } from '@/domain/time/local-time';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

/** The open status, which expands to the week's hours. */
export function PlaceHours({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const context = useFormatContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const { hours, hoursNote, timeZone } = place;

  if (hours.length === 0) {
    return hoursNote ? (
      <AppText variant="secondary" tone="secondary">
        {t('placeDetail.hoursAsText', { text: hoursNote })}
      </AppText>
    ) : (
      <OpenStatusLine place={place} />
    );
  }

  const zone = formatZoneLabel(context.now, timeZone, context);
  const todayIndex = getWeekdayIndex(toLocalTime(context.now, timeZone).epochDay);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={t('placeDetail.weekHours')}
        hitSlop={SPACE.md}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <View style={styles.status}>
          <OpenStatusLine place={place} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} tone="secondary" />
      </Touchable>
      {hoursNote !== '' && (
        <AppText variant="secondary" tone="secondary">
          {hoursNote}
        </AppText>
      )}
      {isExpanded && (
        <View style={styles.week}>
          <WeekHours hours={hours} todayIndex={todayIndex} />
          {zone && (
            <AppText variant="caption" tone="secondary">
              {t('placeDetail.hoursZone', { zone })}
            </AppText>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  status: { flexShrink: 1 },
  week: {
    gap: SPACE.md,
    marginTop: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
