import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { ContractState } from '@giaplai/core/contracts/state';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { radius, space } from '@/theme';
import { SignatureMark } from './SignatureMark';
import { SignatureRows } from './SignatureRows';

export function SignaturesSection({
  state,
  signatures,
}: {
  state: ContractState;
  signatures: Signature[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const backgroundColor = usePalette().card;
  const [openId, setOpenId] = useState<string | null>(null);
  const open = signatures.find(({ id }) => id === openId);
  if (signatures.length === 0) return null;
  return (
    <Section title={t('signature.section')} icon="pencil-outline">
      <Row wrap align="stretch">
        {signatures.map((signature) => (
          <Touchable
            key={signature.id}
            aria-label={t('signature.of', { name: signature.signer.fullName })}
            onPress={() => setOpenId(signature.id)}
            style={[styles.tile, { backgroundColor }]}
          >
            <SignatureMark state={state} signature={signature} />
            <Column gap="xxs">
              <Text variant="segment" centered>
                {signature.signer.fullName}
              </Text>
              <Text variant="small" tone={signature.replacedAt ? 'warning' : 'secondary'} centered>
                {signature.replacedAt
                  ? t('signature.replaced')
                  : format.dateTime(signature.signedAt)}
              </Text>
            </Column>
          </Touchable>
        ))}
      </Row>
      {open && (
        <Sheet visible title={t('signature.details')} onClose={() => setOpenId(null)}>
          {open.replacedAt && <Banner tone="warning" message={t('signature.replaced')} />}
          <Card>
            <SignatureRows state={state} signature={open} />
          </Card>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    maxWidth: '50%',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.group,
  },
});
