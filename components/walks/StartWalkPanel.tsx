import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetPicker } from '@/components/pets/PetPicker';
import { Button } from '@/components/ui/Button';
import type { Walk } from '@/domain/walks/schemas';
import { useStartWalk } from '@/hooks/walks/use-active-walk';
import { useDefaultPetIds } from '@/hooks/walks/use-walk-pets';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

interface StartWalkPanelProps {
  userId: string;
  latestWalk: Walk | undefined;
}

export function StartWalkPanel({ userId, latestWalk }: StartWalkPanelProps): ReactNode {
  const defaultPetIds = useDefaultPetIds(latestWalk);
  const [chosenPetIds, setChosenPetIds] = useState<string[] | null>(null);
  const petIds = chosenPetIds ?? defaultPetIds;
  const start = useStartWalk(userId);

  return (
    <View style={styles.panel}>
      <PetPicker selectedIds={petIds} onChange={setChosenPetIds} />
      <Button
        label={t('walks.start')}
        icon="play"
        isBusy={start.isPending}
        onPress={() => start.run(petIds)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACE.lg } });
