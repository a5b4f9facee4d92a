import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PetPicker } from '@/components/pets/PetPicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { useTextWidth } from '@/components/ui/font-scale';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { toLocalTime } from '@/domain/time/local-time';
import type { Walk } from '@/domain/walks/schemas';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { usePets } from '@/hooks/pets/use-pets';
import { useWalkForm } from '@/hooks/walks/use-walk-form';
import { getUnitName } from '@/lib/format/walk';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

const MIN_WIDTH_FOR_COLUMNS = 280;

interface WalkFormScreenProps {
  userId: string;
  /** The walk to edit. */
  original?: Walk;
}

export function WalkFormScreen({ userId, original }: WalkFormScreenProps): ReactNode {
  const context = useFormatContext();
  const { form, defaultStart, submit, isSaving } = useWalkForm(userId, original);
  const { control } = form;
  const hasPets = usePets(userId).items.length > 0;
  const hasColumns = useTextWidth() >= MIN_WIDTH_FOR_COLUMNS;

  return (
    <Screen
      isDismissible
      title={t(original ? 'walkDetail.edit' : 'walks.add')}
      footer={<Button label={t('walkForm.save')} isBusy={isSaving} onPress={submit} />}
    >
      <ScrollBody>
        <View style={[styles.figures, hasColumns && styles.row]}>
          <View style={hasColumns && styles.column}>
            <FormTextField
              control={control}
              name="minutes"
              label={t('walkForm.minutes')}
              inputMode="numeric"
            />
          </View>
          <View style={hasColumns && styles.column}>
            <FormTextField
              control={control}
              name="distance"
              label={t(`walkForm.distance.${getUnitName(context)}`)}
              placeholder={t('common.optional')}
              inputMode="decimal"
            />
          </View>
        </View>
        <Controller
          control={control}
          name="start"
          render={({ field, fieldState }) => (
            <DateTimeField
              label={t('walkForm.start')}
              value={field.value ?? defaultStart}
              onChange={field.onChange}
              maxEpochDay={toLocalTime(context.now, context.timeZone).epochDay}
              error={fieldState.error?.message}
            />
          )}
        />
        {hasPets && (
          <Controller
            control={control}
            name="petIds"
            render={({ field, fieldState }) => (
              <Field label={t('walkDetail.company')} error={fieldState.error?.message}>
                <PetPicker selectedIds={field.value} onChange={field.onChange} />
              </Field>
            )}
          />
        )}
        <Banner icon="fire" tone="text" message={t('streak.tooShort')} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACE.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
