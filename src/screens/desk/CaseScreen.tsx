import type { DeskCase } from '@giaplai/core/identity/desk';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { useWide } from '@/hooks/use-wide';
import { failureOf } from '@/lang/failure';
import { useDeskCaseQuery, useDeskPolling } from '@/store/desk';
import { layout } from '@/theme';
import { KycBadge } from '../identity/KycBadge';
import { RejectionBanner } from '../identity/RejectionBanner';
import { CaseCall } from './CaseCall';
import { CardDetails, CaseRecord } from './CaseFacts';
import { CasePictures } from './CasePictures';
import { CheckList } from './CheckList';
import { Decision } from './Decision';
import { PersonDoubts } from './PersonDoubts';

function isDecidable({ awaiting, call }: DeskCase): boolean {
  return (
    awaiting === 'operator' || (awaiting === 'call' && !!call?.isMine && call.room !== 'early')
  );
}

export function CaseScreen(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData: kyc, error, refetch } = useDeskCaseQuery(id, useDeskPolling(2000));
  // A case goes when its user withdraws consent, also while it is open.
  if (!kyc || failureOf(error).code === 'not_found') {
    return (
      <Screen title={t('desk.case')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  const isCall = kyc.awaiting === 'call';
  return (
    <Screen
      title={kyc.fullName}
      subtitle={kyc.email}
      width="wide"
      footer={isDecidable(kyc) && <Decision kyc={kyc} />}
    >
      {kyc.status === 'pending' ? <PersonDoubts kyc={kyc} /> : <KycBadge status={kyc.status} />}
      <RejectionBanner session={kyc} />
      {/* One tree for both widths, so that resizing the window does not drop a call. */}
      <Row gap="xl" align="stretch" style={!wide && { flexDirection: 'column' }}>
        <Column grow={wide}>{isCall ? <CaseCall kyc={kyc} /> : <CasePictures kyc={kyc} />}</Column>
        <Column gap="xl" style={wide && { width: layout.narrow }}>
          {isCall && <CasePictures kyc={kyc} />}
          <CardDetails kyc={kyc} />
          <CheckList kyc={kyc} />
          <CaseRecord kyc={kyc} />
        </Column>
      </Row>
    </Screen>
  );
}
