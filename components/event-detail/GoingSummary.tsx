import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import type { Rsvp, RsvpState } from '@/domain/rsvps/schemas';
import type { MenuItem } from '@/hooks/core/menu-item';
import { useRsvpPets } from '@/hooks/rsvps/use-rsvp-pets';
import { formatCompanions } from '@/lib/format/pet-names';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { RsvpPetsSheet } from './RsvpPetsSheet';

interface GoingSummaryProps {
  rsvp: Rsvp;
  canSwitchToInterested: boolean;
  isBusy: boolean;
  onChange: (state: RsvpState | null) => void;
}

/** Confirms Going, and leads to the choice of pets and to the other states. */
export function GoingSummary({
  rsvp,
  canSwitchToInterested,
  isBusy,
  onChange,
}: GoingSummaryProps): ReactNode {
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'menu' | 'pets' | null>(null);
  const companions = formatCompanions(useRsvpPets(rsvp));
  const menuItems = compact<MenuItem | false>([
    {
      title: t('rsvp.choosePets'),
      subtitle: companions ?? t('rsvp.choosePetsHint'),
      icon: 'paw',
      onPress: () => setOpenSheet('pets'),
    },
    canSwitchToInterested && {
      title: t('rsvp.interested'),
      subtitle: t('rsvp.interestedHint'),
      icon: 'star-outline',
      onPress: () => onChange('interested'),
    },
    {
      title: t('rsvp.notGoing'),
      subtitle: t('rsvp.notGoingHint'),
      icon: 'close',
      isDestructive: true,
      onPress: () => onChange(null),
    },
  ]);

  return (
    <View style={styles.row}>
      <Touchable onPress={() => setOpenSheet('pets')} style={[styles.row, styles.fill]}>
        <View style={styles.disc}>
          <Icon name="check" tone="positive" />
        </View>
        <View style={styles.fill}>
          <AppText variant="bodyStrong">{t('rsvp.youAreGoing')}</AppText>
          <AppText variant="secondary" tone="secondary" numberOfLines={1} style={styles.pets}>
            {companions ?? t('rsvp.bringPet')}
          </AppText>
        </View>
      </Touchable>
      <Button
        variant="outline"
        isCompact
        label={t('rsvp.change')}
        accessibilityLabel={t('rsvp.changeLabel')}
        isBusy={isBusy}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={t('rsvp.menuTitle')}
          items={menuItems}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'pets' && <RsvpPetsSheet rsvp={rsvp} onClose={() => setOpenSheet(null)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { minHeight: SIZES.button, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
  disc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.positiveFill,
  },
  pets: { textDecorationLine: 'underline' },
}));
