import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { STAR_VALUES } from '@/domain/reviews/schemas';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

interface StarPickerProps {
  /** 0 before a choice. */
  value: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ value, onChange }: StarPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={t('reviews.ratingLabel')} style={styles.row}>
      {STAR_VALUES.map(stars => (
        <Touchable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={t('reviews.starCount', { count: stars })}
          onPress={() => onChange(stars)}
          style={styles.star}
        >
          <Icon
            name={stars <= value ? 'star' : 'star-outline'}
            tone={stars <= value ? 'text' : 'secondary'}
            size={40}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: SPACE.xs },
});
