import type { SigningTarget } from '@giaplai/client/signing/signable';
import { signaturesOn, subjectIdOf, subjectOf } from '@giaplai/core/contracts/lookups';
import type { Obstacle, Situation } from '@giaplai/core/contracts/obstacles';
import { setsTerms, type Statement } from '@giaplai/core/contracts/statements';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Checkbox } from '@/components/Checkbox';
import { FieldMessage } from '@/components/Field';
import { Pane } from '@/components/Pane';
import { Segments } from '@/components/Segments';
import { Row } from '@/components/Stack';
import { useWide } from '@/hooks/use-wide';
import { CapacityRow } from '@/screens/contract/CapacityRow';
import { NotarisationBanner } from '@/screens/contract/NotarisationBanner';
import { ObstacleBanner } from '@/screens/contract/ObstacleBanner';
import { SignaturesSection } from '@/screens/contract/SignaturesSection';
import { useSigningLock } from '@/store/signing-lock';
import { layout, space } from '@/theme';
import { CertificateMethod } from './certificate/CertificateMethod';
import { ElectronicMethod } from './electronic/ElectronicMethod';
import { LockCountdown } from './LockCountdown';
import type { MethodProps } from './method';
import { SignFrame } from './SignFrame';

const panes = ['summary', 'document'] as const;
type PaneName = (typeof panes)[number];

interface SigningDeskProps {
  situation: Situation;
  target: SigningTarget;
  statement: Statement;
  obstacle: Obstacle;
  summary: ReactNode;
  /** Beside the summary at a desk, and one tap away on a phone. */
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
  const lock = useSigningLock();
  const scroller = useRef<ScrollView>(null);
  const [pane, setPane] = useState<PaneName>('summary');
  const [hasConsented, setConsented] = useState(false);
  const [reminders, setReminders] = useState(0);
  useEffect(() => {
    if (reminders > 0) scroller.current?.scrollToEnd({ animated: false });
  }, [reminders]);

  if (lock.endsAt) {
    return (
      <SignFrame contract={state.contract} width="narrow">
        <LockCountdown
          key={lock.endsAt}
          endsAt={lock.endsAt}
          onEnd={() => lock.setSecondsLeft(0)}
        />
      </SignFrame>
    );
  }

  const method: MethodProps = {
    state,
    target,
    onLocked: lock.setSecondsLeft,
    demandConsent() {
      if (hasConsented) return true;
      setReminders(reminders + 1);
      return false;
    },
  };
  const needsCertificate =
    setsTerms(statement) &&
    statement.signers.some(
      ({ email, requireCertificate }) => email === actor.email && requireCertificate,
    );
  // Whoever accepts a certificate signature must be able to check it first.
  const toCheck = signaturesOn(state, subjectIdOf(subjectOf(statement))).filter(
    ({ certificate }) => certificate,
  );
  const isReading = !isSideBySide && pane === 'document';
  const methods = (
    <View style={[styles.methods, isSideBySide && styles.abreast, isReading && styles.hidden]}>
      <FieldMessage error={reminders > 0 && !hasConsented ? t('sign.consentMissing') : null} />
      <CertificateMethod {...method} statement={statement} isRequired={needsCertificate} />
      {!needsCertificate && <ElectronicMethod {...method} />}
    </View>
  );
  return (
    <SignFrame
      contract={state.contract}
      scroll={false}
      width={isSideBySide ? 'wide' : 'column'}
      footer={
        <>
          {isReading && !obstacle && (
            <Button label={t('events.toSign')} onPress={() => setPane('summary')} />
          )}
          {obstacle ? <ObstacleBanner obstacle={obstacle} /> : methods}
        </>
      }
      pinned={
        document &&
        !isSideBySide && (
          <Segments<PaneName>
            label={t('sign.panes')}
            options={panes.map((value) => ({ value, label: t(`sign.${value}`) }))}
            value={pane}
            onChange={setPane}
          />
        )
      }
    >
      <Row grow gap="xl" align="stretch">
        <Pane hidden={!isSideBySide && !isReading} style={styles.document}>
          {document}
        </Pane>
        <Pane hidden={isReading} style={isSideBySide && styles.narrow}>
          <ScrollView ref={scroller} contentContainerStyle={styles.content}>
            {summary}
            <Card>
              <CapacityRow label={t('sign.signer')} statement={statement} signer={actor} />
              <CardRow mono copyable label={t('signature.hash')} value={statement.bodySha256} />
            </Card>
            <SignaturesSection state={state} signatures={toCheck} />
            <NotarisationBanner type={state.contract.type} />
            {!obstacle && (
              <Checkbox
                label={t('sign.consent')}
                hint={t('sign.consentTerms')}
                value={hasConsented}
                onChange={setConsented}
              />
            )}
          </ScrollView>
        </Pane>
      </Row>
    </SignFrame>
  );
}

const styles = StyleSheet.create({
  document: { paddingBottom: space.sm },
  methods: { gap: space.sm },
  abreast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  narrow: { maxWidth: layout.narrow },
  content: { gap: space.sm, paddingBottom: space.sm },
  hidden: { display: 'none' },
});
