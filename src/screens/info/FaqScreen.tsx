import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePreferences } from '@/contexts/PreferencesContext';
import type { Passage } from '@/lang/info/article';
import { faq } from '@/lang/info/faq';
import { radius, space } from '@/theme';
import { Paragraphs } from './Passages';

function Question({ passage: [question, ...answer] }: { passage: Passage }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.question}>
        <Text variant="value" style={styles.words}>
          {question}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      </Touchable>
      {isOpen && (
        <Column style={styles.answer}>
          <Paragraphs texts={answer} />
        </Column>
      )}
    </View>
  );
}

export function FaqScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  return (
    <Screen title={t('info.faq')} grouped>
      <ListGroup>
        {faq.map((entry) => (
          <Question key={entry.en[0]} passage={entry[language]} />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.group,
  },
  words: { flex: 1 },
  answer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
