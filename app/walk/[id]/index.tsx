import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WalkDetail } from '@/components/walks/WalkDetail';
import { WalkGate } from '@/components/walks/WalkGate';
import { WalkLoader } from '@/components/walks/WalkLoader';

export default function WalkScreen(): ReactNode {
  const { id, outcome } = useLocalSearchParams<{ id: string; outcome?: 'saved' | 'streak' }>();
  return (
    <WalkGate>
      {userId => (
        <WalkLoader key={`${userId}/${id}`} walkId={id}>
          {walk => <WalkDetail walk={walk} outcome={outcome} />}
        </WalkLoader>
      )}
    </WalkGate>
  );
}
