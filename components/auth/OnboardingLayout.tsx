import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ONBOARDING_STEPS, type OnboardingStep } from '@/hooks/session/onboarding-store';
import { t } from '@/locales/translate';
import { getTint } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { IllustrationTrio, type IllustrationTrioProps } from './IllustrationTrio';
import { StepHeading } from './StepHeading';

/** What the header, a step's content and the action bar need. The picture gets the rest. */
const RESERVED_HEIGHT = 560;
const MIN_ILLUSTRATION_SIZE = 64;
const MAX_ILLUSTRATION_SIZE = 148;
/** Extends the picture upwards, so that an iOS overscroll shows no gap below the header. */
const OVERSCROLL_HEIGHT = 400;

interface OnboardingLayoutProps {
  step: OnboardingStep;
  hue: string;
  illustrations: IllustrationTrioProps['names'];
  footer: ReactNode;
  children: ReactNode;
}

/** A picture above a sheet. The picture scrolls away when the keyboard opens. */
export function OnboardingLayout({
  step,
  hue,
  illustrations,
  footer,
  children,
}: OnboardingLayoutProps): ReactNode {
  const styles = useStyles();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const backgroundColor = getTint(hue);
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min(height - RESERVED_HEIGHT * fontScale, MAX_ILLUSTRATION_SIZE);
  const hasIllustrations = size >= MIN_ILLUSTRATION_SIZE;

  return (
    <Screen
      isDismissible
      title={t('onboarding.step', { number: stepIndex + 1, total: ONBOARDING_STEPS.length })}
      headerColor={backgroundColor}
      footer={footer}
    >
      <View aria-hidden style={[styles.progress, { backgroundColor }]}>
        {ONBOARDING_STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      <ScrollBody>
        <View style={[styles.picture, { backgroundColor, flexGrow: hasIllustrations ? 1 : 0 }]}>
          {hasIllustrations && (
            <View style={styles.illustrations}>
              <IllustrationTrio names={illustrations} size={size} />
            </View>
          )}
          <View style={styles.sheetEdge} />
        </View>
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
    paddingBottom: SPACE.lg,
  },
  segment: {
    flex: 1,
    height: SPACE.xs,
    borderRadius: RADII.pill,
    backgroundColor: getTint(colors.text),
  },
  reached: { backgroundColor: colors.action },
  picture: {
    marginTop: -OVERSCROLL_HEIGHT - SPACE.md,
    marginBottom: -SPACE.xl,
    marginHorizontal: -SPACE.edge,
    paddingTop: OVERSCROLL_HEIGHT,
    gap: SPACE.lg,
  },
  illustrations: { flexGrow: 1, justifyContent: 'center' },
  sheetEdge: {
    height: RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
