import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { getTint } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';

import { type Benefit, BenefitList } from './BenefitList';

interface GuestIntroProps {
  hue: string;
  picture: ReactNode;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
  benefits: Benefit[];
}

/** What a guest sees on a tab that needs an account, as children of a `ScrollBody`. */
export function GuestIntro({
  hue,
  picture,
  title,
  message,
  action,
  benefits,
}: GuestIntroProps): ReactNode {
  return (
    <>
      <View style={[styles.card, { backgroundColor: getTint(hue) }]}>
        {picture}
        <View style={styles.text}>
          <AppText variant="heading" style={styles.centered}>
            {title}
          </AppText>
          <AppText variant="secondary" tone="secondary" style={styles.centered}>
            {message}
          </AppText>
        </View>
        <Button {...action} />
      </View>
      <BenefitList benefits={benefits} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.edge, gap: SPACE.lg, borderRadius: RADII.card },
  text: { gap: SPACE.xs },
  centered: { textAlign: 'center' },
});
