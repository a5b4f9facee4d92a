import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import type { IconName } from '@/theme/icons';

export interface Benefit {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** What signing in or a permission makes possible. */
export function BenefitList({ benefits }: { benefits: Benefit[] }): ReactNode {
  return (
    <View>
      {benefits.map(benefit => (
        <ListRow key={benefit.title} {...benefit} />
      ))}
    </View>
  );
}
