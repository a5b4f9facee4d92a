import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { STARTER_QUESTIONS } from '@/domain/guide/follow-ups';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

export function GuideWelcome({ onAsk }: { onAsk: (text: string) => void }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View>
        <EmptyState
          illustration="dog-face"
          title={t('guide.welcomeTitle')}
          message={t('guide.welcomeMessage')}
        />
      </View>
      <View style={styles.starters}>
        {STARTER_QUESTIONS.map(question => (
          <Chip key={question} label={question} onPress={() => onAsk(question)} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.edge,
    paddingBottom: SPACE.lg,
  },
  starters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.sm },
});
