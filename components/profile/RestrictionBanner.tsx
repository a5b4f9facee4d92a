import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOwnProfile } from '@/hooks/members/use-member';
import { useSupport } from '@/hooks/session/use-support';
import { t } from '@/locales/translate';

import { SuspensionBanner } from './SuspensionBanner';

/** Tells a member that they are suspended or that their profile is hidden. */
export function RestrictionBanner(): ReactNode {
  const { contactSupport } = useSupport();
  const isHidden = useOwnProfile().data?.isHidden;
  const action = { label: t('ownProfile.contact'), onPress: contactSupport };
  return (
    <>
      <SuspensionBanner />
      {isHidden && (
        <Banner icon="eye-off-outline" message={t('ownProfile.hidden')} action={action} />
      )}
    </>
  );
}
