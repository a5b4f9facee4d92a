import { type ReactNode, useState } from 'react';

import { CitySearch } from '@/components/location/CitySearch';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { findNearestCity } from '@/domain/cities/nearest';
import { type Home, roundHome } from '@/domain/members/profile';
import { useDevicePosition } from '@/hooks/location/position-store';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

/** In a large city the device's position matches neighbours better than the city's centre. */
function NearbyHomeRow({ onSelect }: { onSelect: (home: Home) => void }): ReactNode {
  const position = useDevicePosition();
  const city = position && findNearestCity(position);
  if (!position || !city) return null;
  return (
    <ListRow
      icon="crosshairs-gps"
      title={t('profileForm.homeNearby', { name: city.name })}
      subtitle={t('profileForm.homeNearbyDetail')}
      trailing={null}
      onPress={() => onSelect({ ...position, name: city.name })}
    />
  );
}

interface HomeFieldProps {
  value: Home | null;
  error?: string;
  onChange: (home: Home) => void;
}

export function HomeField({ value, error, onChange }: HomeFieldProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = value?.name ?? t('profileForm.homePlaceholder');

  function selectHome(home: Home): void {
    // Onboarding stores its draft on the device, so the exact position stays out of the form too.
    onChange(roundHome(home));
    setIsOpen(false);
  }

  return (
    <Field label={t('profileForm.home')} hint={t('profileForm.homeHint')} error={error}>
      <Touchable
        aria-label={t('profileForm.homeButton', { name: label })}
        onPress={() => setIsOpen(true)}
        style={[styles.frame, Boolean(error) && styles.invalid]}
      >
        <AppText tone={value ? 'text' : 'secondary'} style={styles.label}>
          {label}
        </AppText>
        <Icon name="magnify" tone="secondary" />
      </Touchable>
      {isOpen && (
        <Sheet isFullHeight title={t('profileForm.home')} onClose={() => setIsOpen(false)}>
          <CitySearch onSelect={selectHome} leadingRow={<NearbyHomeRow onSelect={selectHome} />} />
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  invalid: { borderColor: colors.negative, backgroundColor: colors.background },
  label: { flex: 1, paddingVertical: SPACE.sm },
}));
