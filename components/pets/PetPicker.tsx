import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { usePets } from '@/hooks/pets/use-pets';
import { useUserId } from '@/hooks/session/session-store';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { PetAvatar } from './PetAvatar';

interface PetPickerProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** The member's own pets as chips. It renders nothing for a member without pets. */
export function PetPicker({ selectedIds, onChange }: PetPickerProps): ReactNode {
  const styles = useStyles();
  const pets = usePets(useUserId()).items;
  if (pets.length === 0) return null;

  return (
    <ChipGroup>
      {pets.map(pet => {
        const isSelected = selectedIds.includes(pet.id);
        return (
          <Touchable
            key={pet.id}
            role="checkbox"
            aria-label={pet.name}
            aria-checked={isSelected}
            onPress={() => onChange(xor(selectedIds, [pet.id]))}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <PetAvatar pet={pet} size={32} />
            <AppText variant="secondaryStrong" numberOfLines={1} style={styles.name}>
              {pet.name}
            </AppText>
            {isSelected && <Icon name="check" size={18} />}
          </Touchable>
        );
      })}
    </ChipGroup>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.text },
  name: { flexShrink: 1 },
}));
