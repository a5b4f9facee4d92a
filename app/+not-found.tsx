import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/ui/MessageScreen';

export default function UnknownRouteScreen(): ReactNode {
  return <NotFoundScreen />;
}
