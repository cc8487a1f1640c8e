import type { AnchoredRecord } from '@giaplai/core/verification/evidence';
import { verdictOf, wordFinding } from '@giaplai/core/verification/findings';
import { placedFindings } from '@giaplai/core/verification/placed-findings';
import { aspects, type Verification } from '@giaplai/core/verification/verify';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Column } from '@/components/Stack';
import { Verdict, VerdictRow } from '@/components/Verdict';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useAnnouncement } from '@/hooks/use-announcement';
import { verdictLooks } from './looks';
import { useRecordName } from './use-record-name';

interface VerificationResultProps {
  verification: Verification;
  subject: string;
  /** In the order of the verification's records. */
  records: AnchoredRecord[];
  validTitle?: string;
}

const MOST_SHOWN = 12;

export function VerificationResult({
  verification,
  subject,
  records,
  validTitle,
}: VerificationResultProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const recordName = useRecordName();
  const recordNames = records.map(({ record }) => recordName(record.statement));
  const findings = placedFindings(verification);
  const title =
    (verification.verdict === 'valid' && validTitle) || t(`proof.all_${verification.verdict}`);
  useAnnouncement(title);

  function nameOf(places: number[]): string | undefined {
    if (recordNames.length === 1) return undefined;
    if (places.length > 3) return t('proof.inRecords', { number: places.length });
    return places.map((place) => `${place + 1}. ${recordNames[place]}`).join('\n');
  }

  return (
    <Column gap="lg">
      <Verdict {...verdictLooks[verification.verdict]} title={title} subject={subject} />
      <VerdictRow
        verdicts={aspects.map((aspect) => ({
          ...verdictLooks[verification[aspect].verdict],
          caption: t(`proof.${aspect}`),
          title: t(`proof.${verification[aspect].verdict}`),
        }))}
      />
      {findings.slice(0, MOST_SHOWN).map(({ finding, places }, index) => (
        <Banner
          key={index}
          {...verdictLooks[verdictOf(finding)]}
          title={nameOf(places)}
          message={wordFinding(finding, language)}
        />
      ))}
      {findings.length > MOST_SHOWN && (
        <Banner message={t('proof.moreFindings', { number: findings.length - MOST_SHOWN })} />
      )}
    </Column>
  );
}
