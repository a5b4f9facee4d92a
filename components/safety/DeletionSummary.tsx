import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

const DELETED_GROUPS = [
  { name: 'profile', icon: 'paw' },
  { name: 'events', icon: 'calendar-remove-outline' },
  { name: 'posts', icon: 'comment-text-outline' },
  { name: 'walks', icon: 'walk' },
] as const;

export function DeletionSummary(): ReactNode {
  return (
    <>
      <View style={styles.group}>
        <AppText variant="title">{t('accountDeletion.heading')}</AppText>
        <AppText tone="secondary">{t('accountDeletion.intro')}</AppText>
      </View>
      <View style={styles.group}>
        {DELETED_GROUPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`accountDeletion.${name}Title`)}
            subtitle={t(`accountDeletion.${name}Detail`)}
          />
        ))}
      </View>
      <AppText variant="secondary" tone="secondary">
        {t('accountDeletion.kept')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });
