import type { ReactNode } from 'react';

import { GuestIntro } from '@/components/auth/GuestIntro';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { openSignIn } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';
import { EVENT_HUES } from '@/theme/themes';

import { WalkScene } from './WalkScene';

const BENEFITS = [
  { name: 'Route', icon: 'map-marker-path' },
  { name: 'Streak', icon: 'fire' },
  { name: 'Privacy', icon: 'lock-outline' },
] as const;

export function GuestWalks(): ReactNode {
  return (
    <ScrollBody>
      <GuestIntro
        hue={EVENT_HUES.walk}
        picture={<WalkScene />}
        title={t('walks.guestTitle')}
        message={t('walks.guestMessage')}
        action={{
          label: t('walks.guestSignIn'),
          onPress: () => openSignIn(t('walks.guestPrompt')),
        }}
        benefits={BENEFITS.map(({ name, icon }) => ({
          icon,
          title: t(`walks.benefit${name}`),
          subtitle: t(`walks.benefit${name}Detail`),
        }))}
      />
    </ScrollBody>
  );
}
