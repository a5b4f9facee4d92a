import type { PhotoTarget } from '@/domain/photos/schemas';

import { useEvent } from '../events/use-event';
import { usePet } from '../pets/use-pets';
import { usePlace } from '../places/use-place';

/** The name of the pet, event or place that a photo belongs to, once that exists and has loaded. */
export function usePhotoSubjectName({ context, contextId }: PhotoTarget): string | undefined {
  const pet = usePet(context === 'pet' ? contextId : null).data;
  const event = useEvent(context === 'event' || context === 'gallery' ? contextId : null).data;
  const place = usePlace(context === 'place' ? contextId : null).data;
  return pet?.name ?? event?.title ?? place?.name;
}
