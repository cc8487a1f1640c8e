import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import type { MemberInvitation } from '@giaplai/core/organisations/organisation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/use-action';
import { Letterhead } from './Letterhead';
import { useOrganisationChange } from './use-organisation-change';

export function InvitationCard({ invitation }: { invitation: MemberInvitation }): ReactNode {
  const { t } = useTranslation();
  const change = useOrganisationChange();
  const { id: invitationId, inviterName: name, inviterEmail: email } = invitation;
  const answer = useAction((accept: boolean) =>
    change(({ api }) => api.call(organisationEndpoints.answerInvitation, { invitationId, accept })),
  );
  return (
    <Card>
      <Letterhead {...invitation} />
      <Text>{t('organisation.invitedBy', { name, email })}</Text>
      <Text variant="note" tone="secondary">
        {t('organisation.joinEffect')}
      </Text>
      <ActionError action={answer} />
      <Row>
        <Button
          grow
          variant="secondary"
          label={t('organisation.decline')}
          disabled={answer.busy}
          onPress={() => answer.run(false)}
        />
        <Button
          grow
          label={t('organisation.accept')}
          disabled={answer.busy}
          onPress={() => answer.run(true)}
        />
      </Row>
    </Card>
  );
}
