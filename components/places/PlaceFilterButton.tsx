import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { formatRadius } from '@/domain/geo/radius';
import type { PlaceFeature } from '@/domain/places/schemas';
import { useFormatContext } from '@/hooks/core/use-format-context';
import type { SearchRadius } from '@/hooks/places/use-search-radius';
import { t } from '@/locales/translate';

import { FeatureChips } from './FeatureChips';

interface PlaceFilterButtonProps {
  features: readonly PlaceFeature[];
  onChangeFeatures: (features: PlaceFeature[]) => void;
  radius: SearchRadius;
}

/** The button beside the search field, and its sheet. Each choice applies at once. */
export function PlaceFilterButton({
  features,
  onChangeFeatures,
  radius,
}: PlaceFilterButtonProps): ReactNode {
  const context = useFormatContext();
  const [isOpen, setIsOpen] = useState(false);
  const count = features.length;

  return (
    <>
      <IconButton
        icon="tune-variant"
        variant={count > 0 ? 'primary' : 'filled'}
        accessibilityLabel={count > 0 ? t('places.filtersActive', { count }) : t('places.filters')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('places.filters')}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
        >
          <Field label={t('places.distance')}>
            <SegmentedControl
              options={radius.optionsM.map(radiusM => ({
                value: String(radiusM),
                label: formatRadius(radiusM, context),
              }))}
              value={String(radius.valueM)}
              onChange={value => radius.select(Number(value))}
            />
          </Field>
          <Field label={t('placeDetail.knownFor')}>
            <FeatureChips value={features} onChange={onChangeFeatures} />
          </Field>
        </Sheet>
      )}
    </>
  );
}
