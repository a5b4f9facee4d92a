import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { t } from '@/locales/translate';
import { EVENT_HUES, getTint } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';

const FACES = ['cat-face', 'dog-face', 'rabbit-face'] as const;
const BENEFITS = [
  { name: 'Pets', icon: 'paw-outline' },
  { name: 'Events', icon: 'calendar-heart' },
  { name: 'Neighbors', icon: 'account-group-outline' },
] as const;

export function GuestProfile({ onSignIn }: { onSignIn: () => void }): ReactNode {
  return (
    <>
      <View style={styles.card}>
        <View style={styles.faces}>
          {FACES.map(name => (
            <Illustration key={name} name={name} size={name === 'dog-face' ? 96 : 64} />
          ))}
        </View>
        <AppText variant="heading" style={styles.title}>
          {t('ownProfile.guestTitle')}
        </AppText>
        <Button label={t('ownProfile.guestSignIn')} onPress={onSignIn} />
      </View>
      <View>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`ownProfile.benefit${name}`)}
            subtitle={t(`ownProfile.benefit${name}Detail`)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACE.edge,
    gap: SPACE.lg,
    borderRadius: RADII.card,
    backgroundColor: getTint(EVENT_HUES.meetup),
  },
  faces: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: SPACE.xs },
  title: { textAlign: 'center' },
});
