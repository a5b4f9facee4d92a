import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EventRow } from '@/components/events/EventRow';
import { PlaceRow } from '@/components/places/PlaceRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowSkeletons } from '@/components/ui/Skeleton';
import type { GuideSearch } from '@/domain/guide/schemas';
import { isEvent } from '@/domain/map/pins';
import { toPhoneUrl } from '@/domain/places/links';
import { useLinks } from '@/hooks/core/use-links';
import type { GuideResult } from '@/hooks/guide/use-guide-results';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

interface ResultRowProps {
  result: GuideResult;
  number: string;
  search: GuideSearch;
}

export function ResultRow({
  result: { item, kind, isLoading },
  number,
  search,
}: ResultRowProps): ReactNode {
  const { openUrl } = useLinks();
  if (isLoading) return <RowSkeletons count={1} />;
  if (!item) {
    return (
      <AppText variant="secondary" tone="secondary" style={styles.gone}>
        {joinFacts(number, t(item === null ? `guide.${kind}Gone` : 'guide.resultFailed'))}
      </AppText>
    );
  }
  // The stored centre is rounded, so a distance from the member uses the device's position.
  const origin = search.locationName ? search.center : undefined;
  if (isEvent(item)) return <EventRow event={item} titlePrefix={number} origin={origin} />;

  const phoneUrl = search.isUrgent ? toPhoneUrl(item.phone) : null;
  return (
    <>
      <PlaceRow
        place={item}
        titlePrefix={number}
        origin={origin}
        showsCategory={search.category === null}
      />
      {phoneUrl && (
        <Button
          isCompact
          icon="phone"
          variant="outline"
          label={t('guide.call')}
          accessibilityLabel={t('guide.callName', { name: item.name })}
          onPress={() => openUrl(phoneUrl)}
          style={styles.call}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gone: { paddingVertical: SPACE.lg },
  call: { marginBottom: SPACE.md },
});
