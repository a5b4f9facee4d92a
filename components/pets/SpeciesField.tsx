import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Illustration } from '@/components/ui/Illustration';
import { Touchable } from '@/components/ui/Touchable';
import { SPECIES, type Species } from '@/domain/pets/schemas';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { SPECIES_ILLUSTRATIONS } from './PetPicture';

const MIN_OPTION_WIDTH = 50;

interface SpeciesFieldProps {
  value: Species;
  onChange: (species: Species) => void;
}

export function SpeciesField({ value, onChange }: SpeciesFieldProps): ReactNode {
  const styles = useStyles();
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <Field label={t('pets.form.species')}>
      <View role="radiogroup" style={styles.options}>
        {SPECIES.map(species => (
          <Touchable
            key={species}
            role="radio"
            aria-label={t(`species.${species}`)}
            aria-checked={species === value}
            onPress={() => onChange(species)}
            style={[styles.option, { flexBasis }, species === value && styles.selected]}
          >
            <Illustration name={SPECIES_ILLUSTRATIONS[species]} size={34} />
            <AppText variant="captionStrong">{t(`species.${species}`)}</AppText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.input,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.background },
}));
