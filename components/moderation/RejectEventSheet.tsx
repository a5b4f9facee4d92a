import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_REJECTION_REASON_LENGTH, rejectionSchema } from '@/domain/hosting/contracts';
import { useZodForm } from '@/hooks/core/use-zod-form';
import { t } from '@/locales/translate';

const COMMON_REASONS = ['notPets', 'unclear', 'location', 'advert'] as const;

interface RejectEventSheetProps {
  isOpen: boolean;
  isBusy: boolean;
  onReject: (reason: string) => void;
  onClose: () => void;
}

/** It stays mounted while closed, so that closing it keeps the typed reason. */
export function RejectEventSheet({
  isOpen,
  isBusy,
  onReject,
  onClose,
}: RejectEventSheetProps): ReactNode {
  const { control, handleSubmit, setValue } = useZodForm(rejectionSchema, { reason: '' });
  const reasonText = useWatch({ control, name: 'reason' });
  if (!isOpen) return null;

  return (
    <Sheet
      title={t('eventQueue.rejectTitle')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('eventQueue.rejectConfirm')}
          isBusy={isBusy}
          onPress={handleSubmit(({ reason }) => onReject(reason))}
        />
      }
    >
      <ChipGroup>
        {COMMON_REASONS.map(reason => (
          <Chip
            key={reason}
            label={t(`eventQueue.reasonLabels.${reason}`)}
            isSelected={reasonText === t(`eventQueue.reasonTexts.${reason}`)}
            onPress={() =>
              setValue('reason', t(`eventQueue.reasonTexts.${reason}`), { shouldValidate: true })
            }
          />
        ))}
      </ChipGroup>
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('eventQueue.reason')}
        hint={t('eventQueue.reasonHint')}
        maxLength={MAX_REJECTION_REASON_LENGTH}
      />
    </Sheet>
  );
}
