import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { t } from '@/locales/translate';

import { SupportRow } from './SupportRow';

const DOCUMENTS = [
  { name: 'rules', icon: 'hand-heart-outline' },
  { name: 'terms', icon: 'file-document-outline' },
  { name: 'privacy', icon: 'lock-outline' },
  { name: 'credits', icon: 'heart-outline' },
] as const;

export function AboutSection(): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <Section title={t('settings.about')}>
      <View>
        <SupportRow />
        {DOCUMENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`legal.${name}.title`)}
            onPress={() => router.push(`/settings/legal/${name}`)}
          />
        ))}
      </View>
      {version && (
        <AppText variant="caption" tone="secondary">
          {t('settings.version', { version })}
        </AppText>
      )}
    </Section>
  );
}
