import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { PinPicker } from '@/components/map/PinPicker';
import { AppText } from '@/components/ui/AppText';
import { BAR_FONT_SCALE_LIMIT, FontScaleLimitContext } from '@/components/ui/font-scale';
import { Touchable } from '@/components/ui/Touchable';
import { findNearestCity } from '@/domain/cities/nearest';
import type { Coordinates } from '@/domain/geo/coordinates';
import { hasPinMoved, isPinAtPlace } from '@/domain/hosting/pin';
import type { EventForm } from '@/hooks/hosting/use-event-form';
import { usePlace } from '@/hooks/places/use-place';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { PinMap } from './PinMap';

export function PinField({ form }: { form: EventForm }): ReactNode {
  const styles = useStyles();
  const [pin, placeId] = useWatch({ control: form.control, name: ['pin', 'placeId'] });
  const place = usePlace(placeId).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const venueName =
    place && isPinAtPlace(pin, place)
      ? place.name
      : (findNearestCity(pin)?.name ?? t('hostForm.droppedPin'));

  function movePin(position: Coordinates, pickedPlaceId: string | null): void {
    setIsPickerOpen(false);
    if (!hasPinMoved(pin, position)) return;
    form.setValue('pin', position, { shouldDirty: true });
    if (pickedPlaceId) form.setValue('placeId', pickedPlaceId);
  }

  return (
    <>
      <Touchable
        aria-label={joinFacts(venueName, t('hostForm.movePin'))}
        onPress={() => setIsPickerOpen(true)}
      >
        <PinMap position={pin} style={styles.map} />
        <FontScaleLimitContext value={BAR_FONT_SCALE_LIMIT}>
          <View style={styles.pill}>
            <AppText variant="captionStrong" numberOfLines={1} style={styles.venue}>
              {venueName}
            </AppText>
            <AppText variant="captionStrong" style={styles.link}>
              {t('hostForm.movePin')}
            </AppText>
          </View>
        </FontScaleLimitContext>
      </Touchable>
      {isPickerOpen && (
        <PinPicker
          initialPosition={pin}
          onConfirm={movePin}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  map: { height: 172, borderRadius: RADII.card, overflow: 'hidden' },
  // At the top, since the map provider's logo is at the bottom and must stay visible.
  pill: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.sm,
    maxWidth: '90%',
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  venue: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
}));
