import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/use-theme';

const SOURCES = {
  'black-cat': require('@/assets/illustrations/black-cat.png'),
  bone: require('@/assets/illustrations/bone.png'),
  cat: require('@/assets/illustrations/cat.png'),
  'cat-face': require('@/assets/illustrations/cat-face.png'),
  'deciduous-tree': require('@/assets/illustrations/deciduous-tree.png'),
  dog: require('@/assets/illustrations/dog.png'),
  'dog-face': require('@/assets/illustrations/dog-face.png'),
  'graduation-cap': require('@/assets/illustrations/graduation-cap.png'),
  hamster: require('@/assets/illustrations/hamster.png'),
  'house-with-garden': require('@/assets/illustrations/house-with-garden.png'),
  parrot: require('@/assets/illustrations/parrot.png'),
  'party-popper': require('@/assets/illustrations/party-popper.png'),
  'paw-prints': require('@/assets/illustrations/paw-prints.png'),
  poodle: require('@/assets/illustrations/poodle.png'),
  rabbit: require('@/assets/illustrations/rabbit.png'),
  'rabbit-face': require('@/assets/illustrations/rabbit-face.png'),
  'service-dog': require('@/assets/illustrations/service-dog.png'),
  trophy: require('@/assets/illustrations/trophy.png'),
  'world-map': require('@/assets/illustrations/world-map.png'),
} satisfies Record<string, number>;

export type IllustrationName = keyof typeof SOURCES;

export function Illustration({ name, size }: { name: IllustrationName; size: number }): ReactNode {
  const { scheme, colors } = useTheme();
  // The prints are almost black.
  const isTinted = name === 'paw-prints' && scheme === 'dark';
  return (
    <Image
      aria-hidden
      source={SOURCES[name]}
      contentFit="contain"
      tintColor={isTinted ? colors.secondary : undefined}
      style={{ width: size, height: size }}
    />
  );
}
