import type { ComponentProps, ReactNode } from 'react';

import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';

import { EmptyState } from './EmptyState';
import { ErrorView } from './ErrorView';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

/** For a route whose subject is missing, removed or not visible to this member. */
export function NotFoundScreen({
  title = t('common.notFoundTitle'),
  message = t('common.notFoundMessage'),
}: NotFoundScreenProps): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          illustration="paw-prints"
          title={title}
          message={message}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      </ScrollBody>
    </Screen>
  );
}

export function ErrorScreen(props: ComponentProps<typeof ErrorView>): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <ErrorView {...props} />
      </ScrollBody>
    </Screen>
  );
}
