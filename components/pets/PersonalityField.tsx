import { union, without } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { addPersonalityTag, SUGGESTED_TRAITS } from '@/domain/pets/personality';
import {
  MAX_PERSONALITY_TAG_COUNT,
  MAX_PERSONALITY_TAG_LENGTH,
  type Species,
} from '@/domain/pets/schemas';
import { t } from '@/locales/translate';

function CustomTagForm({ onSubmit }: { onSubmit: (text: string) => void }): ReactNode {
  const [text, setText] = useState('');
  return (
    <>
      <TextField
        label={t('pets.form.customTag')}
        placeholder={t('pets.form.customTagPlaceholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onSubmit(text)}
        maxLength={MAX_PERSONALITY_TAG_LENGTH}
        returnKeyType="done"
        autoFocus
      />
      <Button
        label={t('pets.form.addTag')}
        isDisabled={text.trim() === ''}
        onPress={() => onSubmit(text)}
      />
    </>
  );
}

interface PersonalityFieldProps {
  species: Species;
  tags: string[];
  onChange: (tags: string[]) => void;
}

export function PersonalityField({ species, tags, onChange }: PersonalityFieldProps): ReactNode {
  const [isAddingCustomTag, setIsAddingCustomTag] = useState(false);
  const suggestedTags = SUGGESTED_TRAITS[species].map(trait => t(`pets.traits.${trait}`));
  const isFull = tags.length >= MAX_PERSONALITY_TAG_COUNT;
  const hint = t(isFull ? 'pets.form.personalityFull' : 'pets.form.personalityHint', {
    chosenCount: tags.length,
    maxCount: MAX_PERSONALITY_TAG_COUNT,
  });

  function toggleTag(tag: string): void {
    onChange(tags.includes(tag) ? without(tags, tag) : addPersonalityTag(tags, tag));
  }

  function addCustomTag(text: string): void {
    onChange(addPersonalityTag(tags, text));
    setIsAddingCustomTag(false);
  }

  return (
    <Field label={t('pets.form.personality')} hint={hint}>
      <ChipGroup>
        {union(suggestedTags, tags).map(tag => (
          <Chip
            key={tag}
            label={tag}
            isSelected={tags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
        {!isFull && (
          <Chip
            icon="plus"
            label={t('pets.form.addOwnTag')}
            onPress={() => setIsAddingCustomTag(true)}
          />
        )}
      </ChipGroup>
      {isAddingCustomTag && (
        <Sheet title={t('pets.form.personality')} onClose={() => setIsAddingCustomTag(false)}>
          <CustomTagForm onSubmit={addCustomTag} />
        </Sheet>
      )}
    </Field>
  );
}
