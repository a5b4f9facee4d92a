import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import translations from '@/locales/en.json';

import { SupportRow } from './SupportRow';

type LegalDocumentName = keyof typeof translations.legal;

export function isLegalDocumentName(name: string): name is LegalDocumentName {
  return Object.hasOwn(translations.legal, name);
}

export function LegalDocument({ name }: { name: LegalDocumentName }): ReactNode {
  const { title, intro, sections } = translations.legal[name];
  return (
    <Screen title={title}>
      <ScrollBody>
        <AppText>{intro}</AppText>
        {Object.values(sections).map(section => (
          <Section key={section.title} title={section.title}>
            <AppText selectable tone="secondary">
              {section.text}
            </AppText>
          </Section>
        ))}
        <SupportRow />
      </ScrollBody>
    </Screen>
  );
}
