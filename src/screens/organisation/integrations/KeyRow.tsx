import { integrationEndpoints, type ApiKey } from '@giaplai/core/integrations/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormat } from '@/hooks/use-format';
import { inGroups } from '@/lang/format';
import { useConfirmedStep } from '../use-organisation-change';

export function KeyRow({
  organisationId,
  apiKey,
}: {
  organisationId: string;
  apiKey: ApiKey;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmed = useConfirmedStep();
  const [isOpen, setOpen] = useState(false);
  const { id: integrationId, name, hint, fingerprint, createdAt } = apiKey;
  const scopes = apiKey.scopes.map((scope) => t(`integrations.${scope}`)).join(' · ');
  const revoke = confirmed({
    label: t('integrations.revoke'),
    effect: t('integrations.revokeEffect', { name }),
    destructive: true,
    task: ({ api }) => api.call(integrationEndpoints.revoke, { organisationId, integrationId }),
  });
  return (
    <>
      <ListRow
        label={name}
        detail={scopes}
        value={
          <StatusBadge
            tone={fingerprint ? 'success' : 'neutral'}
            label={t(fingerprint ? 'integrations.connected' : 'integrations.unused')}
          />
        }
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={name} onClose={() => setOpen(false)}>
        <Card>
          <CardRow mono label={t('integrations.key')} value={`…${hint}`} />
          <CardRow label={t('integrations.scopes')} value={scopes} />
          <CardRow label={t('integrations.created')} value={format.dateTime(createdAt)} />
          <CardRow
            mono
            label={t('party.fingerprint')}
            value={fingerprint && inGroups(fingerprint)}
          />
        </Card>
        <ListGroup>
          <ListRow icon="ban-outline" {...revoke} />
        </ListGroup>
      </Sheet>
    </>
  );
}
