import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { ActiveWalk } from '@/domain/walks/active-walk';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { LiveFigures } from './LiveFigures';

export function ActiveWalkCard({ walk }: { walk: ActiveWalk }): ReactNode {
  const isRecording = walk.status === 'recording';
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong" role="heading">
        {t(`liveWalk.status.${walk.status}`)}
      </AppText>
      <LiveFigures walk={walk} />
      <Button
        label={t(isRecording ? 'liveWalk.open' : 'liveWalk.resumeOrSave')}
        onPress={() => router.push('/walk/live')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.lg, gap: SPACE.md } });
