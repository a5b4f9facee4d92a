import type { ReactNode } from 'react';

import { ChooseCenterPrompt } from '@/components/location/ChooseCenterPrompt';
import { PlaceBrowser } from '@/components/places/PlaceBrowser';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSearchCenter } from '@/hooks/location/use-search-center';
import { t } from '@/locales/translate';

export default function PlacesScreen(): ReactNode {
  const center = useSearchCenter();
  return (
    <TabScreen title={t('tabs.places')}>
      {center ? (
        <PlaceBrowser center={center} />
      ) : (
        <ScrollBody>
          <ChooseCenterPrompt />
        </ScrollBody>
      )}
    </TabScreen>
  );
}
