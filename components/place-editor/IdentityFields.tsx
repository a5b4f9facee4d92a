import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { PinPicker } from '@/components/map/PinPicker';
import { PlaceMap } from '@/components/places/PlaceMap';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import type { PlaceFormOutput, PlaceFormValues } from '@/domain/places/form';
import { PLACE_CATEGORIES } from '@/domain/places/schemas';
import { useSearchCenter } from '@/hooks/location/use-search-center';
import { t } from '@/locales/translate';
import { CATEGORY_ICONS } from '@/theme/icons';
import { useTheme } from '@/theme/use-theme';

export interface PlaceFieldsProps {
  control: Control<PlaceFormValues, unknown, PlaceFormOutput>;
}

/** The required fields: name, category and pin. */
export function IdentityFields({ control }: PlaceFieldsProps): ReactNode {
  const theme = useTheme();
  const center = useSearchCenter();
  const category = useController({ control, name: 'category' });
  const pin = useController({ control, name: 'pin' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('placeEditor.name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Field label={t('placeEditor.category')} error={category.fieldState.error?.message}>
        <ChipGroup>
          {PLACE_CATEGORIES.map(value => (
            <Chip
              key={value}
              label={t(`categories.${value}`)}
              icon={CATEGORY_ICONS[value]}
              iconColor={theme.categories[value]}
              isSelected={value === category.field.value}
              onPress={() => category.field.onChange(value)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('placeDetail.location')} error={pin.fieldState.error?.message}>
        {pin.field.value && (
          <PlaceMap position={pin.field.value} category={category.field.value ?? 'other'} />
        )}
        <Button
          variant="outline"
          isCompact
          icon="map-marker-outline"
          label={t(pin.field.value ? 'placeEditor.movePin' : 'placeEditor.dropPin')}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
      </Field>
      {isPickerOpen && (
        <PinPicker
          initialPosition={pin.field.value ?? center}
          onConfirm={({ lat, lng }) => {
            pin.field.onChange({ lat, lng });
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
