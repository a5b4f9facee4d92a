import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { List } from '@/hooks/core/use-list';
import { getErrorMessage } from '@/lib/error-message';
import { t } from '@/locales/translate';

import { Banner } from './Banner';
import { RowSkeletons } from './Skeleton';

interface SectionListBodyProps {
  list: List<unknown>;
  emptyState: ReactNode;
  skeletonSize?: number;
  /** The rows. */
  children: ReactNode;
}

/** The loading, error and empty states of a short list inside a scrolling screen. */
export function SectionListBody({
  list,
  emptyState,
  skeletonSize = 88,
  children,
}: SectionListBodyProps): ReactNode {
  if (list.items.length > 0) return <View>{children}</View>;
  if (list.error) {
    return (
      <Banner
        icon="cloud-alert-outline"
        tone="text"
        message={getErrorMessage(list.error)}
        action={{ label: t('common.tryAgain'), onPress: list.refetch }}
      />
    );
  }
  return list.isPending ? <RowSkeletons count={1} pictureSize={skeletonSize} /> : emptyState;
}
