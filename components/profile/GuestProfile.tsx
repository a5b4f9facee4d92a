import type { ReactNode } from 'react';

import { GuestIntro } from '@/components/auth/GuestIntro';
import { IllustrationTrio } from '@/components/auth/IllustrationTrio';
import { t } from '@/locales/translate';
import { EVENT_HUES } from '@/theme/themes';

const BENEFITS = [
  { name: 'Pets', icon: 'paw-outline' },
  { name: 'Events', icon: 'calendar-heart' },
  { name: 'Neighbors', icon: 'account-group-outline' },
] as const;

export function GuestProfile({ onSignIn }: { onSignIn: () => void }): ReactNode {
  return (
    <GuestIntro
      hue={EVENT_HUES.meetup}
      picture={<IllustrationTrio names={['cat-face', 'dog-face', 'rabbit-face']} size={100} />}
      title={t('ownProfile.guestTitle')}
      message={t('ownProfile.guestMessage')}
      action={{ label: t('ownProfile.guestSignIn'), onPress: onSignIn }}
      benefits={BENEFITS.map(({ name, icon }) => ({
        icon,
        title: t(`ownProfile.benefit${name}`),
        subtitle: t(`ownProfile.benefit${name}Detail`),
      }))}
    />
  );
}
