import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { WalkFormScreen } from '@/components/walks/WalkFormScreen';
import { WalkGate } from '@/components/walks/WalkGate';

export default function NewWalkScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <WalkGate>{userId => <WalkFormScreen userId={userId} />}</WalkGate>
    </>
  );
}
