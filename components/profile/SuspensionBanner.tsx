import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useIsOwnAccountSuspended } from '@/hooks/members/use-member';
import { useSupport } from '@/hooks/session/use-support';
import { t } from '@/locales/translate';

/** Renders nothing unless the signed-in member is suspended. */
export function SuspensionBanner(): ReactNode {
  const { contactSupport } = useSupport();
  if (!useIsOwnAccountSuspended()) return null;
  return (
    <Banner
      icon="account-lock-outline"
      tone="negative"
      message={t('ownProfile.suspended')}
      action={{ label: t('ownProfile.contact'), onPress: contactSupport }}
    />
  );
}
