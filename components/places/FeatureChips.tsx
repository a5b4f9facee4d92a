import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { PLACE_FEATURES, type PlaceFeature } from '@/domain/places/schemas';
import { t } from '@/locales/translate';
import { FEATURE_ICONS } from '@/theme/icons';

interface FeatureChipsProps {
  value: readonly PlaceFeature[];
  onChange: (features: PlaceFeature[]) => void;
}

export function FeatureChips({ value, onChange }: FeatureChipsProps): ReactNode {
  return (
    <ChipGroup>
      {PLACE_FEATURES.map(feature => (
        <Chip
          key={feature}
          label={t(`features.${feature}`)}
          icon={FEATURE_ICONS[feature]}
          isSelected={value.includes(feature)}
          onPress={() => onChange(xor(value, [feature]))}
        />
      ))}
    </ChipGroup>
  );
}
