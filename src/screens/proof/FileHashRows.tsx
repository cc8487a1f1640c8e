import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '@/components/CardRow';

interface FileHashes {
  basePdfSha256?: string | null;
  attachmentSha256s: string[];
}

export function FileHashRows({ hashes }: { hashes: FileHashes }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <CardRow label={t('proof.basePdfHash')} value={hashes.basePdfSha256} mono copyable />
      {hashes.attachmentSha256s.map((hash, index) => (
        <CardRow
          key={index}
          label={t('proof.attachmentHash', { number: index + 1 })}
          value={hash}
          mono
          copyable
        />
      ))}
    </>
  );
}
