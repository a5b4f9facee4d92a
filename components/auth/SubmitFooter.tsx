import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { t } from '@/locales/translate';

interface SubmitFooterProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  isBusy: boolean;
  onSubmit: () => void;
}

/** A form's main button. After a failure that concerns no field it says why, and "Try again". */
export function SubmitFooter<Values extends FieldValues, Output>({
  control,
  label,
  isBusy,
  onSubmit,
}: SubmitFooterProps<Values, Output>): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return (
    <>
      {message && <Banner icon="alert-circle-outline" tone="negative" message={message} />}
      <Button label={message ? t('common.tryAgain') : label} isBusy={isBusy} onPress={onSubmit} />
    </>
  );
}
