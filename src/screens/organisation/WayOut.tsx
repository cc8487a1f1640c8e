import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import {
  isAdministrator,
  isLastAdministrator,
  type Organisation,
} from '@giaplai/core/organisations/organisation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { goBack } from '@/components/ScreenHeader';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/hooks/use-format';
import { useRegisterTotals } from '@/store/organisations';
import { useConfirmedStep, type Step } from './use-organisation-change';

export function WayOut({ organisation }: { organisation: Organisation }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmed = useConfirmedStep();
  const { id: userId } = useSession().user;
  const organisationId = organisation.id;
  const isUnused = useRegisterTotals(organisationId).data?.length === 0;
  const isLast = isLastAdministrator(organisation, userId);
  const caveat =
    isAdministrator(organisation, userId) && !isLast ? ` ${t('organisation.ownKeysStop')}` : '';
  const step = (name: 'leave' | 'delete', task: Step['task']): ReturnType<typeof confirmed> =>
    confirmed({
      label: t(`organisation.${name}`),
      effect: t(`organisation.${name}Effect`) + caveat,
      destructive: true,
      task: (device) => task(device).then(() => goBack('/organisations')),
    });
  return (
    <ListGroup footer={isLast ? format.error('last_administrator') : undefined}>
      {isLast && isUnused && (
        <ListRow
          icon="trash-outline"
          {...step('delete', ({ api }) =>
            api.call(organisationEndpoints.delete, { organisationId }),
          )}
        />
      )}
      <ListRow
        icon="exit-outline"
        {...step('leave', ({ api }) =>
          api.call(organisationEndpoints.removeMember, { organisationId, userId }),
        )}
        {...(isLast && { disabled: true })}
      />
    </ListGroup>
  );
}
