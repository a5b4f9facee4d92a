import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { PetEvent } from '@/domain/events/schemas';
import type { List } from '@/hooks/core/use-list';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { EventRow } from './EventRow';

/** The loaded events of a section, and a button for the next page. */
export function EventRows({ list }: { list: List<PetEvent> }): ReactNode {
  return (
    <View>
      {list.items.map(event => (
        <EventRow key={event.id} event={event} />
      ))}
      {list.hasNextPage && (
        <Button
          variant="outline"
          isCompact
          label={t('common.showMore')}
          accessibilityLabel={t('eventSections.showMoreLabel')}
          isBusy={list.isFetchingNextPage}
          onPress={list.fetchNextPage}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: SPACE.sm } });
