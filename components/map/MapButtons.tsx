import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

interface MapButtonsProps {
  onRecenter: () => void;
  onHost: () => void;
}

export function MapButtons({ onRecenter, onHost }: MapButtonsProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        variant="floating"
        icon="crosshairs-gps"
        accessibilityLabel={t('map.recenter')}
        onPress={onRecenter}
      />
      <Button
        isCompact
        icon="plus"
        label={t('map.host')}
        accessibilityLabel={t('map.hostEvent')}
        onPress={onHost}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm, marginBottom: SPACE.xs },
});
