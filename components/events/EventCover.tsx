import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/ui/Illustration';
import type { EventType } from '@/domain/events/schemas';
import { EVENT_HUES, getTint } from '@/theme/themes';
import { SPACE } from '@/theme/tokens';

/** The subject of each type's cover, then the pictures to its left and right. */
const SCENES: Record<EventType, [IllustrationName, IllustrationName, IllustrationName]> = {
  meetup: ['dog-face', 'poodle', 'bone'],
  walk: ['dog', 'deciduous-tree', 'paw-prints'],
  adoption: ['house-with-garden', 'cat', 'rabbit'],
  class: ['graduation-cap', 'service-dog', 'bone'],
  contest: ['trophy', 'poodle', 'party-popper'],
  other: ['party-popper', 'parrot', 'black-cat'],
};

interface EventCoverProps {
  type: EventType;
  url: string | null;
  /** The side of the main illustration. */
  illustrationSize: number;
  /** Adds the side illustrations, for a header or a wide card. */
  isWide?: boolean;
}

/** Fills its parent with the cover photo, or with the type's illustration without one. */
export function EventCover({ type, url, illustrationSize, isWide }: EventCoverProps): ReactNode {
  const [subject, left, right] = SCENES[type];
  const sideSize = illustrationSize * 0.58;
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: getTint(EVENT_HUES[type]) }]}>
      {url ? (
        <Image source={url} style={StyleSheet.absoluteFill} />
      ) : (
        <View style={[styles.scene, isWide && styles.wideScene]}>
          {isWide && <Illustration name={left} size={sideSize} />}
          <Illustration name={subject} size={illustrationSize} />
          {isWide && <Illustration name={right} size={sideSize} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  scene: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.md },
  wideScene: { marginTop: SPACE.xl },
});
