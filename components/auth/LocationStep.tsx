import type { ReactNode } from 'react';

import { useRequestLocation } from '@/hooks/location/use-request-location';
import { t } from '@/locales/translate';
import { EVENT_HUES } from '@/theme/themes';

import { BenefitList } from './BenefitList';
import { OnboardingLayout } from './OnboardingLayout';
import { SkippableFooter } from './SkippableFooter';

const BENEFITS = [
  { name: 'Nearby', icon: 'map-outline' },
  { name: 'CheckIn', icon: 'map-marker-check-outline' },
  { name: 'Walks', icon: 'paw-outline' },
] as const;

export function LocationStep({ onDone }: { onDone: () => void }): ReactNode {
  const requestLocation = useRequestLocation();
  return (
    <OnboardingLayout
      step="location"
      hue={EVENT_HUES.walk}
      illustrations={['deciduous-tree', 'world-map', 'service-dog']}
      footer={
        <SkippableFooter
          skip={{ label: t('common.notNow'), onPress: onDone }}
          action={{
            label: t('location.useMine'),
            onPress: () => requestLocation({ isExplained: true }).finally(onDone),
          }}
        />
      }
    >
      <BenefitList
        benefits={BENEFITS.map(({ name, icon }) => ({
          icon,
          title: t(`onboarding.location${name}`),
          subtitle: t(`onboarding.location${name}Detail`),
        }))}
      />
    </OnboardingLayout>
  );
}
