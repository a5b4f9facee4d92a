import type { ReactNode } from 'react';

import { ChooseCenterPrompt } from '@/components/location/ChooseCenterPrompt';
import { PlaceBrowser } from '@/components/places/PlaceBrowser';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSearchCenter } from '@/hooks/location/use-search-center';
import { useNewPlaceAction } from '@/hooks/places/use-new-place-action';
import { t } from '@/locales/translate';

export default function PlacesScreen(): ReactNode {
  const center = useSearchCenter();
  const openNewPlace = useNewPlaceAction();
  return (
    <TabScreen
      title={t('tabs.places')}
      headerAction={
        <IconButton icon="plus" accessibilityLabel={t('places.newPlace')} onPress={openNewPlace} />
      }
    >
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
