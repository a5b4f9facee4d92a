import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/ui/Illustration';
import type { Species } from '@/domain/pets/schemas';
import { EVENT_HUES, getTint } from '@/theme/themes';

export const SPECIES_ILLUSTRATIONS: Record<Species, IllustrationName> = {
  dog: 'dog-face',
  cat: 'cat-face',
  rabbit: 'rabbit-face',
  bird: 'parrot',
  other: 'hamster',
};

export const SPECIES_HUES: Record<Species, string> = {
  dog: EVENT_HUES.meetup,
  cat: EVENT_HUES.contest,
  rabbit: EVENT_HUES.adoption,
  bird: EVENT_HUES.walk,
  other: EVENT_HUES.other,
};

interface PetPictureProps {
  species: Species;
  url?: string;
  illustrationSize: number;
}

/** Fills its parent with a photo over the species' illustration, which shows without one. */
export function PetPicture({ species, url, illustrationSize }: PetPictureProps): ReactNode {
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor: getTint(SPECIES_HUES[species]) }]}>
      <Illustration name={SPECIES_ILLUSTRATIONS[species]} size={illustrationSize} />
      {url && <Image source={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
