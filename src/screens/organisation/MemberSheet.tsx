import { appointAdministrator } from '@giaplai/client/organisations/organisations';
import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import type { Member } from '@giaplai/core/organisations/organisation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { KycBadge } from '../identity/KycBadge';
import { useConfirmedStep, type Step } from './use-organisation-change';

interface MemberSheetProps {
  organisationId: string;
  member: Member;
  onClose(): void;
}

export function MemberSheet({ organisationId, member, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmed = useConfirmedStep();
  const named = { organisationId, userId: member.userId };
  const caveat = member.role === 'administrator' ? ` ${t('organisation.theirKeysStop')}` : '';
  const step = (
    name: 'appoint' | 'demote' | 'remove',
    task: Step['task'],
  ): ReturnType<typeof confirmed> =>
    confirmed({
      label: t(`organisation.${name}`),
      effect: t(`organisation.${name}Effect`, { name: member.fullName }) + caveat,
      destructive: name === 'remove',
      task: (device) => task(device).then(onClose),
    });
  return (
    <Sheet visible title={member.fullName} onClose={onClose}>
      <ListGroup>
        <ListRow
          label={t(`organisation.${member.role}`)}
          detail={member.email}
          value={<KycBadge status={member.kycStatus} />}
        />
      </ListGroup>
      <ListGroup>
        {member.role === 'administrator' ? (
          <ListRow
            icon="person-outline"
            {...step('demote', ({ api }) => api.call(organisationEndpoints.demote, named))}
          />
        ) : (
          <ListRow
            icon="shield-outline"
            {...step('appoint', (device) => appointAdministrator(device, organisationId, member))}
          />
        )}
        <ListRow
          icon="person-remove-outline"
          {...step('remove', ({ api }) => api.call(organisationEndpoints.removeMember, named))}
        />
      </ListGroup>
    </Sheet>
  );
}
