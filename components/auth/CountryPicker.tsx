import type { CountryCode } from 'libphonenumber-js/min';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { getCountry, searchCountries } from '@/domain/auth/countries';
import { t } from '@/locales/translate';
import { SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

function CountrySearch({ onSelect }: { onSelect: (code: CountryCode) => void }): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        autoFocus
        label={t('phoneSignIn.countrySearch')}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={searchCountries(query)}
        keyExtractor={country => country.code}
        renderItem={({ item: country }) => (
          <ListRow
            title={country.name}
            trailing={<AppText tone="secondary">+{country.callingCode}</AppText>}
            onPress={() => onSelect(country.code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="world-map"
            title={t('phoneSignIn.noCountryTitle')}
            message={t('phoneSignIn.noCountryMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

interface CountryPickerProps {
  value: CountryCode;
  onChange: (code: CountryCode) => void;
}

/** The calling code at the start of a phone field, which opens a searchable list. */
export function CountryPicker({ value, onChange }: CountryPickerProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { name, callingCode } = getCountry(value);
  return (
    <>
      <Touchable
        aria-label={t('phoneSignIn.countryButton', { name, callingCode })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {value} +{callingCode}
        </AppText>
        <Icon name="chevron-down" size={18} tone="secondary" />
      </Touchable>
      {isOpen && (
        <Sheet isFullHeight title={t('phoneSignIn.country')} onClose={() => setIsOpen(false)}>
          <CountrySearch
            onSelect={code => {
              onChange(code);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRightWidth: 1,
    borderRightColor: colors.outline,
  },
}));
