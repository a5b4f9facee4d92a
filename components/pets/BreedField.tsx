import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { suggestBreeds } from '@/domain/pets/breeds';
import { MAX_BREED_LENGTH } from '@/domain/pets/schemas';
import type { PetForm } from '@/hooks/pets/use-pet-form';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

/** Free text, with one line of suggestions that stays visible above the keyboard. */
export function BreedField({ form }: Pick<PetForm, 'form'>): ReactNode {
  const [species, breed] = useWatch({ control: form.control, name: ['species', 'breed'] });
  const suggestions = suggestBreeds(species, breed);

  return (
    <View>
      <FormTextField
        control={form.control}
        name="breed"
        label={t(species === 'other' ? 'pets.form.kind' : 'pets.form.breed')}
        placeholder={t('common.optional')}
        maxLength={MAX_BREED_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow>
            {suggestions.map(suggestion => (
              <Chip
                key={suggestion}
                label={suggestion}
                onPress={() => form.setValue('breed', suggestion, { shouldDirty: true })}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginTop: SPACE.xs, marginHorizontal: -SPACE.edge },
});
