import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WalkFormScreen } from '@/components/walks/WalkFormScreen';
import { WalkGate } from '@/components/walks/WalkGate';
import { WalkLoader } from '@/components/walks/WalkLoader';

export default function EditWalkScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <WalkGate>
        {userId => (
          <WalkLoader key={`${userId}/${id}`} walkId={id}>
            {walk => <WalkFormScreen userId={userId} original={walk} />}
          </WalkLoader>
        )}
      </WalkGate>
    </>
  );
}
