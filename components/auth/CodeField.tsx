import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { CODE_LENGTH, getTypedCode } from '@/domain/auth/phone-code';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface CodeFieldProps {
  form: UseFormReturn<{ code: string }>;
  onComplete: () => void;
}

/** A cell for each digit. One invisible input covers them, so that autofill and paste work. */
export function CodeField({ form, onComplete }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value },
    fieldState: { error },
  } = useController({ control: form.control, name: 'code' });

  function changeCode(text: string): void {
    const code = getTypedCode(value, text);
    if (code === value) return;
    // The field's `onChange` would revalidate, and mark a code as invalid while it is typed.
    form.setValue('code', code);
    form.clearErrors();
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <Field label={t('phoneSignIn.code')} error={error?.message}>
      <View>
        <View aria-hidden style={styles.cells}>
          {range(CODE_LENGTH).map(index => (
            <View
              key={index}
              style={[
                styles.cell,
                error && styles.invalid,
                isFocused && index === value.length && styles.focused,
              ]}
            >
              <AppText variant="title" role="none">
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          autoFocus
          caretHidden
          aria-label={t('phoneSignIn.code')}
          accessibilityHint={error?.message}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cells: { flexDirection: 'row', gap: SPACE.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.negative, backgroundColor: colors.background },
  // iOS sends no touches to a view below 0.01 opacity. Tiny text puts each tap after its end.
  input: { position: 'absolute', inset: 0, opacity: 0.02, fontSize: 1 },
}));
