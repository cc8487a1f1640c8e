import { verdictOf, wordFinding, type Finding } from '@giaplai/core/verification/findings';
import { aspects, type Verification } from '@giaplai/core/verification/verify';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Column } from '@/components/Stack';
import { Verdict, VerdictRow } from '@/components/Verdict';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useAnnouncement } from '@/hooks/use-announcement';
import { verdictLooks } from './looks';

interface VerificationResultProps {
  verification: Verification;
  subject: string;
  /** In the order of the verification's records. */
  recordNames: string[];
}

/** Each finding once, with the records in which it occurs. Differences come first. */
function distinctFindings({ records }: Verification): { finding: Finding; places: number[] }[] {
  const found = new Map<string, { finding: Finding; places: number[] }>();
  for (const [place, record] of records.entries()) {
    for (const finding of aspects.flatMap((aspect) => record[aspect].findings)) {
      const key = `${finding.code} ${finding.about}`;
      found.set(key, { finding, places: [...(found.get(key)?.places ?? []), place] });
    }
  }
  return ['differs', 'unchecked'].flatMap((verdict) =>
    [...found.values()].filter(({ finding }) => verdictOf(finding) === verdict),
  );
}

export function VerificationResult({
  verification,
  subject,
  recordNames,
}: VerificationResultProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const title = t(`proof.all_${verification.verdict}`);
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
      {distinctFindings(verification).map(({ finding, places }, index) => (
        <Banner
          key={index}
          {...verdictLooks[verdictOf(finding)]}
          title={nameOf(places)}
          message={wordFinding(finding, language)}
        />
      ))}
    </Column>
  );
}
