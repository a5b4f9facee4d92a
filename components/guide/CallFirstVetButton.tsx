import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { ResultRef } from '@/domain/guide/schemas';
import { isEvent } from '@/domain/map/pins';
import { toPhoneUrl } from '@/domain/places/links';
import { useLinks } from '@/hooks/core/use-links';
import { useGuideResults } from '@/hooks/guide/use-guide-results';
import { t } from '@/locales/translate';

/** Calls the first of `resultRefs` that has a phone number. */
export function CallFirstVetButton({ resultRefs }: { resultRefs: ResultRef[] }): ReactNode {
  const { openUrl } = useLinks();
  const results = useGuideResults(resultRefs);
  // The target must not change under the member's finger as the results load.
  if (results.some(result => result.isLoading)) return null;

  const vet = results
    .flatMap(({ item }) => (item && !isEvent(item) ? item : []))
    .find(place => toPhoneUrl(place.phone));
  const phoneUrl = vet && toPhoneUrl(vet.phone);
  if (!phoneUrl) return null;
  return (
    <Button
      isCompact
      variant="danger"
      icon="phone"
      label={t('guide.callName', { name: vet.name })}
      onPress={() => openUrl(phoneUrl)}
    />
  );
}
