import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/use-theme';

import { BAR_FONT_SCALE_LIMIT } from './font-scale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <Icon name="magnify" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          accessibilityLabel={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget + 2,
    paddingHorizontal: SPACE.sm,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
}));
