import type { OpenedVersion } from '@giaplai/client/contracts/open-version';
import { termsSchema } from '@giaplai/core/contracts/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { FileRow } from '@/documents/FileRow';
import { space } from '@/theme';
import { useTermWords } from './use-term-words';

/** What an approval covers besides the text. */
export function VersionDetails({
  version: { statement, attachments },
}: {
  version: OpenedVersion;
}): ReactNode {
  const { t } = useTranslation();
  const words = useTermWords();
  const { contractId, terms, signers } = statement;
  return (
    <ScrollView tabIndex={Platform.select({ web: 0 })} contentContainerStyle={{ gap: space.lg }}>
      {attachments.length > 0 && (
        <ListGroup>
          {attachments.map((file) => (
            <FileRow key={file.id} contractId={contractId} file={file} />
          ))}
        </ListGroup>
      )}
      <Card>
        {termsSchema
          .keyof()
          .options.map(
            (field) =>
              terms[field] !== false && (
                <CardRow
                  key={field}
                  label={t(`terms.${field}`)}
                  value={words.value(field, terms[field])}
                />
              ),
          )}
      </Card>
      <Card>
        {signers.map((signer) => {
          const [name, ...particulars] = words.signer(signer).split('\n');
          return (
            <CardRow
              key={signer.email}
              label={`${t('role.signer')} · ${t('role.side', { side: signer.side })}`}
              value={name}
            >
              {particulars.length > 0 && (
                <Text variant="note" tone="secondary" selectable>
                  {particulars.join('\n')}
                </Text>
              )}
            </CardRow>
          );
        })}
      </Card>
    </ScrollView>
  );
}
