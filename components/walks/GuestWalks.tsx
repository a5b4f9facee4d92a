import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { openSignIn } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';
import { EVENT_HUES, getTint } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';

import { WalkScene } from './WalkScene';

const BENEFITS = [
  { name: 'Route', icon: 'map-marker-path' },
  { name: 'Streak', icon: 'fire' },
  { name: 'Privacy', icon: 'lock-outline' },
] as const;

export function GuestWalks(): ReactNode {
  return (
    <ScrollBody>
      <View style={styles.card}>
        <WalkScene />
        <View style={styles.text}>
          <AppText variant="heading" style={styles.centered}>
            {t('walks.guestTitle')}
          </AppText>
          <AppText variant="secondary" tone="secondary" style={styles.centered}>
            {t('walks.guestMessage')}
          </AppText>
        </View>
        <Button label={t('walks.guestSignIn')} onPress={() => openSignIn(t('walks.guestPrompt'))} />
      </View>
      <View>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`walks.benefit${name}`)}
            subtitle={t(`walks.benefit${name}Detail`)}
          />
        ))}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACE.edge,
    gap: SPACE.lg,
    borderRadius: RADII.card,
    backgroundColor: getTint(EVENT_HUES.walk),
  },
  text: { gap: SPACE.xs },
  centered: { textAlign: 'center' },
});
