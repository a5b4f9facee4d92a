import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { REPORT_REASONS } from '@/domain/safety/reports';
import type { ReportForm } from '@/hooks/safety/use-report-form';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { REASON_ICONS } from './reason-icons';

export function ReportReasonField({ control }: Pick<ReportForm, 'control'>): ReactNode {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <Field label={t('report.reasonLabel')} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={t('report.reasonLabel')} style={styles.options}>
        {REPORT_REASONS.map(reason => {
          const isSelected = field.value === reason;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`report.reasons.${reason}`)}
              onPress={() => field.onChange(reason)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon name={REASON_ICONS[reason]} />
              <AppText style={styles.label}>{t(`report.reasons.${reason}`)}</AppText>
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                tone={isSelected ? 'text' : 'secondary'}
              />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  options: { gap: SPACE.sm },
  option: {
    minHeight: SIZES.touchTarget + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.fill },
  label: { flex: 1 },
}));
