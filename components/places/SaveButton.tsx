import type { ComponentProps, ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { Place } from '@/domain/places/schemas';
import { useSavedState } from '@/hooks/places/use-saved-places';
import { useMemberAction } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';

interface SaveButtonProps {
  place: Place;
  variant?: ComponentProps<typeof IconButton>['variant'];
}

export function SaveButton({ place: { id, name }, variant }: SaveButtonProps): ReactNode {
  const { isSaved, setIsSaved } = useSavedState(id);
  const setIsSavedAsMember = useMemberAction(t('savedPlaces.prompt', { name }), setIsSaved);
  return (
    <IconButton
      variant={variant}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      accessibilityLabel={t(isSaved ? 'savedPlaces.unsave' : 'savedPlaces.save', { name })}
      onPress={() => setIsSavedAsMember(!isSaved)}
    />
  );
}
