import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useRequestLocation } from '@/hooks/location/use-request-location';
import { t } from '@/locales/translate';

import { OnboardingLayout } from './OnboardingLayout';

const REASONS = [
  { name: 'Nearby', icon: 'map-outline' },
  { name: 'CheckIn', icon: 'map-marker-check-outline' },
  { name: 'Walks', icon: 'paw-outline' },
] as const;

export function LocationStep({ onDone }: { onDone: () => void }): ReactNode {
  const requestLocation = useRequestLocation();
  return (
    <OnboardingLayout
      step="location"
      footer={
        <>
          <Button
            label={t('location.useMine')}
            icon="crosshairs-gps"
            onPress={() => requestLocation({ isExplained: true }).finally(onDone)}
          />
          <Button variant="link" label={t('common.notNow')} onPress={onDone} />
        </>
      }
    >
      <View>
        {REASONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`onboarding.location${name}`)}
            subtitle={t(`onboarding.location${name}Detail`)}
          />
        ))}
      </View>
    </OnboardingLayout>
  );
}
