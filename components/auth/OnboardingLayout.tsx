import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/ui/Illustration';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ONBOARDING_STEPS, type OnboardingStep } from '@/hooks/session/onboarding-store';
import { t } from '@/locales/translate';
import { EVENT_HUES, getTint } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { StepHeading } from './StepHeading';

const PICTURES: Partial<Record<OnboardingStep, { hue: string; names: IllustrationName[] }>> = {
  profile: { hue: EVENT_HUES.meetup, names: ['dog', 'house-with-garden', 'cat'] },
  location: { hue: EVENT_HUES.walk, names: ['deciduous-tree', 'world-map', 'service-dog'] },
};
const MIN_WINDOW_HEIGHT_FOR_PICTURE = 660;

interface OnboardingLayoutProps {
  step: OnboardingStep;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingLayout({ step, footer, children }: OnboardingLayoutProps): ReactNode {
  const styles = useStyles();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const hasRoom = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_PICTURE;
  const picture = hasRoom ? PICTURES[step] : undefined;

  return (
    <Screen
      isDismissible
      title={t('onboarding.step', { number: stepIndex + 1, total: ONBOARDING_STEPS.length })}
      footer={footer}
    >
      <View aria-hidden style={styles.progress}>
        {ONBOARDING_STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      <ScrollBody>
        {picture && (
          <View style={[styles.picture, { backgroundColor: getTint(picture.hue) }]}>
            {picture.names.map((name, index) => (
              <Illustration key={name} name={name} size={index === 1 ? 104 : 64} />
            ))}
          </View>
        )}
        <StepHeading
          title={t(`onboarding.${step}Title`)}
          message={t(`onboarding.${step}Message`)}
        />
        {children}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  progress: {
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.edge,
    paddingBottom: SPACE.sm,
  },
  segment: { flex: 1, height: SPACE.xs, borderRadius: RADII.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.action },
  picture: {
    padding: SPACE.edge,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACE.md,
    borderRadius: RADII.card,
  },
}));
