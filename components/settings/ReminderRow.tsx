import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { REMINDER_LEAD_MINUTES } from '@/domain/reminders/reminders';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';

function formatLeadTime(minutes: number): string {
  if (minutes === 0) return t('settings.reminderOff');
  if (minutes % 60 === 0) return t('settings.reminderHours', { count: minutes / 60 });
  return t('settings.reminderMinutes', { count: minutes });
}

interface ReminderRowProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function ReminderRow({ minutes, onChange }: ReminderRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="bell-outline"
        title={t('settings.reminders')}
        subtitle={formatLeadTime(minutes)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.reminders')} onClose={() => setIsOpen(false)}>
          <AppText variant="secondary" tone="secondary">
            {t('settings.remindersMessage')}
          </AppText>
          <View role="radiogroup">
            {[...REMINDER_LEAD_MINUTES, 0].map(option => (
              <Touchable
                key={option}
                role="radio"
                aria-checked={option === minutes}
                style={styles.option}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option);
                }}
              >
                <AppText style={styles.label}>{formatLeadTime(option)}</AppText>
                <Icon
                  name={option === minutes ? 'radiobox-marked' : 'radiobox-blank'}
                  tone={option === minutes ? 'text' : 'secondary'}
                />
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: SIZES.button, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
