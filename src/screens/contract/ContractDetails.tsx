import type { Situation } from '@giaplai/core/contracts/obstacles';
import type { ReactNode } from 'react';
import { Column } from '@/components/Stack';
import { EventsSection } from '@/screens/events/EventsSection';
import { SeatBanners } from '@/screens/organisation/seats/SeatBanners';
import { ChangedKeys } from './ChangedKeys';
import { ContractVerdict } from './ContractVerdict';
import { DocumentsSection } from './DocumentsSection';
import { EvidenceSection } from './EvidenceSection';
import { NextStepCard } from './NextStepCard';
import { NotarisationBanner } from './NotarisationBanner';
import { OtherActions } from './OtherActions';
import { PartiesSection } from './PartiesSection';
import { SignaturesSection } from './SignaturesSection';
import { StatusTimeline } from './StatusTimeline';
import { TermsSection } from './TermsSection';

interface ContractDetailsProps {
  situation: Situation;
  inTwoColumns?: boolean;
}

/** For a contract that has been sent. A draft has no version yet, and opens in the editor. */
export function ContractDetails({ situation, inTwoColumns }: ContractDetailsProps): ReactNode {
  const { state } = situation;
  if (state.contract.status === 'draft') return null;
  const timeline = <StatusTimeline contract={state.contract} />;
  return (
    <Column gap="xl" style={inTwoColumns && { flexDirection: 'row' }}>
      <Column gap="xl" grow={inTwoColumns}>
        <ContractVerdict situation={situation} />
        <Column gap="sm">
          <NextStepCard situation={situation} />
          <SeatBanners situation={situation} />
          <ChangedKeys state={state} />
          <NotarisationBanner type={state.contract.type} />
        </Column>
        <EventsSection situation={situation} />
        <PartiesSection situation={situation} />
        {inTwoColumns && timeline}
      </Column>
      <Column gap="xl" grow={inTwoColumns}>
        <DocumentsSection situation={situation} />
        <TermsSection state={state} />
        <SignaturesSection
          state={state}
          signatures={state.signatures.filter(({ eventId }) => !eventId)}
        />
        <EvidenceSection state={state} />
        {!inTwoColumns && timeline}
        <OtherActions situation={situation} />
      </Column>
    </Column>
  );
}
