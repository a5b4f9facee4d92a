import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/ui/MessageScreen';
import { useModeratingScope } from '@/hooks/moderation/moderating-store';
import { useIsModerator } from '@/hooks/session/session-store';

/** To anyone without the role, these routes look like any unknown link. */
export default function ModerationLayout(): ReactNode {
  const isModerator = useIsModerator();
  useModeratingScope(isModerator);

  if (isModerator) return <Stack screenOptions={{ headerShown: false }} />;
  return <NotFoundScreen />;
}
