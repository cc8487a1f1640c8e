import { currentVersion, personOf } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { accessOf } from '@giaplai/core/contracts/readers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StatusBadge } from '@/components/StatusBadge';
import { FileRow } from '@/documents/FileRow';
import { useFormat } from '@/hooks/use-format';
import { useOpenedVersion } from '@/store/contracts-content';
import { OpeningError } from './OpeningError';

export function DocumentsSection({
  situation: { state, actor },
}: {
  situation: Situation;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, contractId, number, authorId, createdAt } = currentVersion(state);
  const version = useOpenedVersion(state, accessOf(state, actor.id) === 'ready' ? id : null);
  const threads = state.comments.filter(
    ({ eventId, parentId, resolvedAt }) => !eventId && !parentId && !resolvedAt,
  );
  return (
    <Section title={t('contract.documents')} icon="document-lock-outline">
      <ListGroup footer={t('contract.sealed')}>
        <ListRow
          icon="document-text-outline"
          label={t('contract.version', { number })}
          detail={t('contract.proposedBy', {
            name: personOf(state, authorId)?.fullName,
            date: format.date(createdAt),
          })}
          value={
            threads.length > 0 && (
              <StatusBadge
                tone="primary"
                icon="chatbubble"
                label={t('contract.openComments', { number: threads.length })}
              />
            )
          }
          onPress={() => router.push(`/contracts/${contractId}/negotiate`)}
        />
        {number > 1 && (
          <ListRow
            icon="git-compare-outline"
            label={t('contract.compare')}
            onPress={() => router.push(`/contracts/${contractId}/compare`)}
          />
        )}
        {version.data?.attachments.map((file) => (
          <FileRow key={file.id} contractId={contractId} file={file} />
        ))}
      </ListGroup>
      <OpeningError query={version} />
    </Section>
  );
}
