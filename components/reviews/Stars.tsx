import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { STAR_VALUES } from '@/domain/reviews/schemas';
import { t } from '@/locales/translate';

export function Stars({ count }: { count: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={t('reviews.starCount', { count })} style={styles.row}>
      {STAR_VALUES.map(value => (
        <Icon key={value} name={value <= count ? 'star' : 'star-outline'} size={16} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
