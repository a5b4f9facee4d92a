import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchCenterSheet } from '@/components/location/SearchCenterSheet';
import { AppText } from '@/components/ui/AppText';
import { BAR_FONT_SCALE_LIMIT } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { SearchCenter } from '@/hooks/location/use-search-center';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

function describeArea({ source, name }: SearchCenter): string {
  if (source !== 'device') return t('places.inCity', { name });
  const hasCity = name !== t('location.thisArea');
  return hasCity ? t('places.nearYouInCity', { name }) : t('places.nearYou');
}

export function SearchAreaButton({ center }: { center: SearchCenter }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const area = describeArea(center);

  return (
    <>
      <Touchable
        aria-label={t('places.changeArea', { area })}
        hitSlop={SPACE.md}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText
          variant="secondary"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {area}
        </AppText>
        <Icon name="chevron-down" size={20} tone="secondary" />
      </Touchable>
      {isOpen && <SearchCenterSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1, marginRight: SPACE.xs },
});
