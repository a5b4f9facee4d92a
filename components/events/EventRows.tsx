import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { PetEvent } from '@/domain/events/schemas';
import type { List } from '@/hooks/core/use-list';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { EventRow } from './EventRow';

const ROWS_PER_STEP = 5;

/** The first events of a section, and a button for more. */
export function EventRows({ list }: { list: List<PetEvent> }): ReactNode {
  const [rowCount, setRowCount] = useState(ROWS_PER_STEP);

  function showMore(): void {
    setRowCount(rowCount + ROWS_PER_STEP);
    if (list.items.length < rowCount + ROWS_PER_STEP) list.fetchNextPage();
  }

  return (
    <View>
      {list.items.slice(0, rowCount).map(event => (
        <EventRow key={event.id} event={event} />
      ))}
      {(list.items.length > rowCount || list.hasNextPage) && (
        <Button
          variant="outline"
          isCompact
          label={t('common.showMore')}
          accessibilityLabel={t('eventSections.showMoreLabel')}
          isBusy={list.isFetchingNextPage}
          onPress={showMore}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: SPACE.sm } });
