import type { ReactNode } from 'react';

import { PlaceMap } from '@/components/places/PlaceMap';
import { WeekHours } from '@/components/places/WeekHours';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { getDistanceM } from '@/domain/geo/coordinates';
import type { PlaceChanges, PlaceDraft } from '@/domain/places/draft';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { formatDistance } from '@/lib/format/distance';
import { formatKnownFor } from '@/lib/format/place';
import { t } from '@/locales/translate';

interface SuggestedChangesProps {
  changes: PlaceChanges;
  /** The stored place; null for a new one, whose empty fields are left out. */
  before: PlaceDraft | null;
  after: PlaceDraft;
}

const TEXT_FIELDS = [
  'name',
  'category',
  'address',
  'phone',
  'website',
  'knownFor',
  'hoursNote',
] as const;
type TextField = (typeof TEXT_FIELDS)[number];

function formatField(draft: PlaceDraft, field: TextField): string {
  if (field === 'category') return t(`categories.${draft.category}`);
  if (field === 'knownFor') return draft.knownFor.map(formatKnownFor).join(', ');
  return draft[field];
}

export function SuggestedChanges({ changes, before, after }: SuggestedChangesProps): ReactNode {
  const context = useFormatContext();
  const none = t('placeQueue.emptyValue');
  const textFields = TEXT_FIELDS.filter(field =>
    before ? field in changes : field !== 'name' && formatField(after, field) !== ''
  );
  const hasHours = before ? 'hours' in changes : after.hours.length > 0;

  return (
    <>
      {textFields.map(field => (
        <Field
          key={field}
          label={t(`placeQueue.fields.${field}`)}
          hint={
            before ? t('placeQueue.was', { value: formatField(before, field) || none }) : undefined
          }
        >
          <AppText variant="secondary">{formatField(after, field) || none}</AppText>
        </Field>
      ))}
      {hasHours && (
        <Field label={t('placeEditor.hours')}>
          {after.hours.length > 0 ? (
            <WeekHours hours={after.hours} />
          ) : (
            <AppText variant="secondary">{t('hours.unknown')}</AppText>
          )}
        </Field>
      )}
      {('lat' in changes || 'lng' in changes) && (
        <PlaceMap position={after} category={after.category} />
      )}
      {before && getDistanceM(before, after) > 0 && (
        <AppText variant="secondary">
          {t('placeQueue.pinMoved', {
            distance: formatDistance(getDistanceM(before, after), context),
          })}
        </AppText>
      )}
    </>
  );
}
