import type { ReactNode } from 'react';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { usePreferences } from '@/contexts/PreferencesContext';
import type { Article } from '@/lang/info/article';

export function Paragraphs({ texts }: { texts: string[] }): ReactNode {
  return texts.map((text) => (
    <Text key={text} selectable>
      {text}
    </Text>
  ));
}

export function Passages({
  article,
  numbered,
}: {
  article: Article;
  numbered?: boolean;
}): ReactNode {
  const { language } = usePreferences();
  return article.map(({ [language]: [heading, ...texts] }, index) => (
    <Section key={heading} title={numbered ? `${index + 1}. ${heading}` : heading}>
      <Paragraphs texts={texts} />
    </Section>
  ));
}
