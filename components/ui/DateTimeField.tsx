import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type {
  DatePickerMode,
  InlineDatePicker,
  InlinePickerProps,
} from '@/adapters/date-picker/types';
import { formatDay, formatMinuteOfDay } from '@/domain/time/format';
import type { LocalTime } from '@/domain/time/local-time';
import { useAdapters } from '@/hooks/core/use-dependencies';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { showErrorToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface DateTimeFieldProps extends FieldProps, Omit<InlinePickerProps, 'mode'> {
  /** `time` keeps the `epochDay` of `value`, and `date` keeps its `minuteOfDay`. */
  mode?: DatePickerMode;
  /** Puts the time below the date, for a field of half the screen's width. */
  isStacked?: boolean;
}

interface PickerSheetProps extends InlinePickerProps {
  title: string;
  picker: InlineDatePicker;
  onClose: () => void;
}

/** Above this, a date or a time wraps in half of a 320-point screen. */
const STACKED_FONT_SCALE_LIMIT = 1.25;

function PickerSheet({
  title,
  picker,
  onChange,
  onClose,
  ...options
}: PickerSheetProps): ReactNode {
  const [draft, setDraft] = useState<LocalTime>(options.value);

  function confirmDraft(): void {
    onChange(draft);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmDraft} />}
    >
      <picker.View {...options} value={draft} onChange={setDraft} />
    </Sheet>
  );
}

/** A wall-clock date, time or both. A tap opens the platform's picker. */
export function DateTimeField({
  label,
  hint,
  error,
  mode = 'datetime',
  isStacked = false,
  onChange,
  ...options
}: DateTimeFieldProps): ReactNode {
  const styles = useStyles();
  const { datePicker } = useAdapters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = formatDay(options.value.epochDay, 'EEE d MMM');
  const time = formatMinuteOfDay(options.value.minuteOfDay, useFormatContext());
  const text = { date, time, datetime: t('dateTimeField.dateAndTime', { date, time }) }[mode];

  function openPicker(): void {
    Keyboard.dismiss();
    if (datePicker.kind === 'inline') {
      setIsSheetOpen(true);
      return;
    }
    datePicker
      .pickValue({ ...options, mode })
      .then(value => value && onChange(value), showErrorToast);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={t('dateTimeField.labelAndValue', { label, value: text })}
        onPress={openPicker}
        style={[styles.frame, Boolean(error) && styles.invalid]}
      >
        {isStacked ? (
          <>
            <AppText
              variant="secondary"
              tone="secondary"
              maxFontSizeMultiplier={STACKED_FONT_SCALE_LIMIT}
            >
              {date}
            </AppText>
            <AppText maxFontSizeMultiplier={STACKED_FONT_SCALE_LIMIT}>{time}</AppText>
          </>
        ) : (
          <AppText>{text}</AppText>
        )}
      </Touchable>
      {isSheetOpen && datePicker.kind === 'inline' && (
        <PickerSheet
          {...options}
          title={label}
          mode={mode}
          picker={datePicker}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    minHeight: SIZES.button,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  invalid: { borderColor: colors.negative, backgroundColor: colors.background },
}));
