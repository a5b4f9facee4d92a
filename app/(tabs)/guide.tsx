import type { ReactNode } from 'react';

import { GuideChat } from '@/components/guide/GuideChat';
import { ChooseCenterPrompt } from '@/components/location/ChooseCenterPrompt';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSearchCenter } from '@/hooks/location/use-search-center';
import { t } from '@/locales/translate';

export default function GuideScreen(): ReactNode {
  const center = useSearchCenter();
  if (center) return <GuideChat center={center} />;
  return (
    <TabScreen title={t('tabs.guide')}>
      <ScrollBody>
        <ChooseCenterPrompt />
      </ScrollBody>
    </TabScreen>
  );
}
