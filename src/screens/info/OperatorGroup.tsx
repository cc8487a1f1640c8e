import type { OutputOf } from '@giaplai/core/api/endpoint';
import { evidenceEndpoints } from '@giaplai/core/evidence/endpoints';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useVisitor } from '@/contexts/SessionContext';
import { useCopy } from '@/hooks/use-copy';
import { useOnline } from '@/hooks/use-online';
import { serverUrl } from '@/platform/server-url';

/** Offline, the server's address alone says whose service this is. */
export function OperatorGroup(): ReactNode {
  const { t } = useTranslation();
  const { api } = useVisitor();
  const copy = useCopy();
  const online = useOnline();
  const [{ operator, contact }, setSystem] = useState<
    Partial<OutputOf<typeof evidenceEndpoints.system>>
  >({});
  useEffect(() => {
    if (!online) return;
    api.call(evidenceEndpoints.system, {}).then(setSystem, () => undefined);
  }, [api, online]);
  return (
    <ListGroup>
      {operator && <ListRow icon="business-outline" label={t('info.operator')} value={operator} />}
      {contact && (
        <ListRow
          icon="mail-outline"
          label={t('info.contact')}
          detail={contact}
          trailing={
            <IconButton
              icon="copy-outline"
              variant="plain"
              tone="secondary"
              label={t('common.copyNamed', { name: t('info.contact') })}
              onPress={() => copy(contact)}
            />
          }
        />
      )}
      <ListRow icon="server-outline" label={t('info.server')} value={new URL(serverUrl()).host} />
    </ListGroup>
  );
}
