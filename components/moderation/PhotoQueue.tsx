import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingPhotoCard } from '@/components/photos/PendingPhotoCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { usePhotoQueue } from '@/hooks/moderation/use-photo-queue';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

export function PhotoQueue(): ReactNode {
  return (
    <PagedList
      list={usePhotoQueue()}
      getKey={photo => photo.id}
      renderItem={photo => (
        <View style={styles.item}>
          <PendingPhotoCard photo={photo} />
        </View>
      )}
      emptyState={
        <EmptyState
          icon="image-check-outline"
          title={t('photoQueue.emptyTitle')}
          message={t('photoQueue.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACE.lg } });
