import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useTextWidth } from '@/components/ui/font-scale';
import type { Pet } from '@/domain/pets/schemas';
import { SPACE } from '@/theme/tokens';

import { PetCard } from './PetCard';

/** Narrow enough for part of the next card to show. */
const SCROLLING_CARD_WIDTH = 148;
const MIN_TEXT_WIDTH_FOR_COLUMNS = 260;

interface PetCardsProps {
  pets: Pet[];
  onEndReached: () => void;
}

/** One or two pets fill the row, and more scroll to the screen's edges. Its parent pads the edges. */
export function PetCards({ pets, onEndReached }: PetCardsProps): ReactNode {
  const rowWidth = useWindowDimensions().width - 2 * SPACE.edge;
  const hasLargeText = useTextWidth() < MIN_TEXT_WIDTH_FOR_COLUMNS;
  const [firstPet] = pets;
  if (firstPet && pets.length === 1) {
    return <PetCard pet={firstPet} width={hasLargeText ? rowWidth : undefined} />;
  }

  function getCardWidth(): number {
    if (hasLargeText) return rowWidth - SPACE.xxl;
    return pets.length === 2 ? (rowWidth - SPACE.md) / 2 : SCROLLING_CARD_WIDTH;
  }

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={pets}
      renderItem={({ item }) => <PetCard pet={item} width={getCardWidth()} />}
      onEndReached={onEndReached}
      style={styles.list}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  // The padding keeps the list from clipping the cards' shadows.
  list: { marginHorizontal: -SPACE.edge, marginVertical: -SPACE.sm },
  cards: { gap: SPACE.md, paddingHorizontal: SPACE.edge, paddingVertical: SPACE.md },
});
