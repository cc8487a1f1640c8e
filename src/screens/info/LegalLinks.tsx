import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout, space } from '@/theme';

const links = { about: 'about', termsOfUse: 'terms', privacyNotice: 'privacy' } as const;

/** For someone who has no account yet. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="center" wrap style={{ rowGap: 0, columnGap: space.lg }}>
      {(Object.keys(links) as (keyof typeof links)[]).map((label) => (
        <Touchable
          key={label}
          role="link"
          onPress={() => router.push(`/info/${links[label]}`)}
          style={{ justifyContent: 'center', minWidth: layout.touchTarget }}
        >
          <Text
            variant="small"
            tone="secondary"
            centered
            style={{ textDecorationLine: 'underline' }}
          >
            {t(`common.${label}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
