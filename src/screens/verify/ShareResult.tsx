import { checkReport, type PackageCheck } from '@giaplai/client/evidence/report/proof-report';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { usePreferences } from '@/contexts/PreferencesContext';
import { saveFile } from '@/platform/files';
import { printReport } from '@/screens/export/print-report';
import { ShareSheet, type ShareChoice } from '@/screens/export/ShareSheet';

export function ShareResult({ check }: { check: PackageCheck }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const name = `${t('proof.result')} - ${check.file.name.replace(/\.zip$/i, '')}`;
  const choices: ShareChoice[] = [
    {
      icon: 'document-text-outline',
      label: 'PDF',
      detail: t('verify.asPdf'),
      share: () => printReport(checkReport(check, language)),
    },
    {
      icon: 'code-slash-outline',
      label: 'JSON',
      detail: t('verify.asJson'),
      share: () =>
        saveFile({
          name: `${name}.json`,
          mediaType: 'application/json',
          bytes: utf8ToBytes(JSON.stringify(check, null, 2)),
        }),
    },
  ];
  const title = t('verify.shareResult');
  return (
    <ShareSheet title={title} choices={choices}>
      {(open) => <IconButton icon="share-outline" label={title} onPress={open} />}
    </ShareSheet>
  );
}
