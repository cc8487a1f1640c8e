import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { summaryFor } from '@giaplai/core/contracts/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { BodyView } from '@/documents/BodyView';
import { FileRow } from '@/documents/FileRow';
import { useFormat } from '@/hooks/use-format';
import { MoneyRow } from '@/screens/contract/MoneyRow';
import { useOpenedVersion } from '@/store/contracts-content';
import { SigningDesk } from './SigningDesk';
import { Unopened } from './Unopened';
import { usePdfRehearsal } from './use-pdf-rehearsal';

export function VersionSigning({
  situation,
  versionId,
}: {
  situation: Situation;
  versionId: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { contract } = situation.state;
  const version = useOpenedVersion(situation.state, versionId);
  usePdfRehearsal(situation);
  if (!version.data) return <Unopened contract={contract} content={version} />;

  const { statement, terms, body, basePdf, attachments } = version.data;
  const { counterparties } = summaryFor(situation.state, situation.actor);
  const term = t(terms.endDate ? 'sign.fromTo' : 'sign.from', {
    start: format.date(terms.startDate),
    end: terms.endDate && format.date(terms.endDate),
  });
  return (
    <SigningDesk
      situation={situation}
      target={{ versionId }}
      statement={statement}
      obstacle={obstacleTo.sign(situation)}
      document={
        <BodyView
          contractId={contract.id}
          body={basePdf ? { format: 'pdf', file: basePdf } : body}
        />
      }
      summary={
        <>
          <Card>
            <CardRow label={t('sign.subject')} value={terms.title}>
              <Text variant="note" tone="secondary">
                {[t('contract.version', { number: statement.versionNumber }), terms.number]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </CardRow>
            <CardRow label={t('contracts.counterparty')} value={counterparties.join('\n')} />
            <MoneyRow label={t('contract.value')} value={terms.valueVnd} />
            <CardRow label={t('sign.term')} value={term} />
          </Card>
          {attachments.length > 0 && (
            <ListGroup>
              {attachments.map((file) => (
                <FileRow key={file.id} contractId={contract.id} file={file} />
              ))}
            </ListGroup>
          )}
        </>
      }
    />
  );
}
