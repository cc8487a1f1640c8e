import type { SigningTarget } from '@giaplai/client/signing/signable';
import type { Obstacle, Situation } from '@giaplai/core/contracts/obstacles';
import type { Statement } from '@giaplai/core/contracts/statements';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Segments } from '@/components/Segments';
import { Column, Row } from '@/components/Stack';
import { useWide } from '@/hooks/use-wide';
import { CapacityRow } from '@/screens/contract/CapacityRow';
import { NotarisationBanner } from '@/screens/contract/NotarisationBanner';
import { ObstacleBanner } from '@/screens/contract/ObstacleBanner';
import { useSigningLock } from '@/store/signing-lock';
import { layout, space } from '@/theme';
import { ElectronicMethod } from './electronic/ElectronicMethod';
import { LockCountdown } from './LockCountdown';
import { SignFrame } from './SignFrame';
import { useConsent } from './use-consent';

const panes = ['signature', 'document'] as const;
type Pane = (typeof panes)[number];

interface SigningDeskProps {
  situation: Situation;
  target: SigningTarget;
  statement: Statement;
  obstacle: Obstacle;
  summary: ReactNode;
  /** Beside the signature at a desk, and one tap away on a phone. */
  document?: ReactNode;
}

export function SigningDesk({
  situation: { state, actor },
  target,
  statement,
  obstacle,
  summary,
  document,
}: SigningDeskProps): ReactNode {
  const { t } = useTranslation();
  const isSideBySide = useWide() && !!document;
  const consent = useConsent();
  const lock = useSigningLock();
  // Null until a pane is chosen, so that a phone fetches the document only when asked.
  const [pane, setPane] = useState<Pane | null>(null);
  const [isScrollHeld, setScrollHeld] = useState(false);

  if (lock.endsAt) {
    return (
      <SignFrame contract={state.contract}>
        <LockCountdown
          key={lock.endsAt}
          endsAt={lock.endsAt}
          onEnd={() => lock.setSecondsLeft(0)}
        />
      </SignFrame>
    );
  }
  const isReading = !isSideBySide && pane === 'document';
  return (
    <SignFrame
      contract={state.contract}
      scroll={false}
      width={isSideBySide ? 'wide' : 'column'}
      pinned={
        document &&
        !isSideBySide && (
          <Segments<Pane>
            label={t('sign.panes')}
            options={panes.map((value) => ({ value, label: t(`sign.${value}`) }))}
            value={pane ?? 'signature'}
            onChange={setPane}
          />
        )
      }
    >
      <Row grow gap="xl" align="stretch">
        {(isSideBySide || pane) && (
          <View style={[styles.document, !isSideBySide && !isReading && styles.hidden]}>
            {document}
          </View>
        )}
        <ScrollView
          scrollEnabled={!isScrollHeld}
          keyboardShouldPersistTaps="handled"
          style={[styles.form, isSideBySide && styles.narrow, isReading && styles.hidden]}
          contentContainerStyle={styles.content}
        >
          <Column gap="sm">
            <ObstacleBanner obstacle={obstacle} />
            {summary}
            <Card>
              <CapacityRow label={t('sign.signer')} statement={statement} signer={actor} />
              <CardRow mono copyable label={t('signature.hash')} value={statement.bodySha256} />
            </Card>
            <NotarisationBanner type={state.contract.type} />
          </Column>
          {!obstacle && (
            <ElectronicMethod
              state={state}
              target={target}
              consent={consent}
              onScrollHeld={setScrollHeld}
              onLocked={lock.setSecondsLeft}
            />
          )}
        </ScrollView>
      </Row>
    </SignFrame>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, paddingBottom: space.sm },
  form: { flex: 1 },
  narrow: { maxWidth: layout.narrow },
  content: { gap: space.lg, paddingBottom: space.xl },
  hidden: { display: 'none' },
});
