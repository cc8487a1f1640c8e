import { limits } from '@giaplai/core/limits';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/hooks/use-format';
import { newParty, withParty } from '../parties/line-up';
import { PartyFormSheet } from '../parties/PartyFormSheet';
import type { Desk } from './use-desk';

export function PartiesField({
  desk,
  ownerEmail,
  children,
}: {
  desk: Desk;
  ownerEmail?: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useSession();
  const inOrder = useWatch({ control: desk.form.control, name: 'signInOrder' });
  const [editedAt, setEditedAt] = useState<number | null>(null);
  const { contractId, parties, attachments } = desk.work;
  const signers = parties.filter(({ role }) => role === 'signer');
  const edited = editedAt === null ? undefined : parties[editedAt];
  const isFull = parties.length >= limits.parties;

  return (
    <Section title={t('party.section')} icon="people-outline">
      {children}
      <ListGroup>
        {parties.map((party, index) => {
          const name = party.name ?? party.email;
          const turn = inOrder ? signers.indexOf(party) + 1 : 0;
          const before = signers[turn - 2];
          const moveUp =
            before &&
            (() =>
              desk.change({
                parties: parties.map((other) =>
                  other === party ? before : other === before ? party : other,
                ),
              }));
          const standing = [
            t('role.side', { side: party.side }),
            t(`role.${party.role}`) + (turn ? ` ${turn}` : ''),
            party.organisation,
            party.requireCertificate && t('capacity.requireCertificate'),
          ];
          return (
            <ListRow
              key={party.email}
              label={party.email === user.email ? t('party.you', { name }) : name}
              detail={[standing.filter(Boolean).join(' · '), party.name && party.email]
                .filter(Boolean)
                .join('\n')}
              onPress={() => setEditedAt(index)}
              trailing={
                moveUp && (
                  <IconButton
                    icon="arrow-up"
                    variant="plain"
                    tone="secondary"
                    label={t('compose.signEarlier', { name })}
                    onPress={moveUp}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      <Button
        label={t('parties.add')}
        icon="person-add-outline"
        variant="secondary"
        disabled={isFull}
        hint={isFull ? format.error('too_many_parties') : null}
        onPress={() => setEditedAt(parties.length)}
      />
      {editedAt !== null && (
        <PartyFormSheet
          contractId={contractId}
          party={edited ?? newParty(parties)}
          others={parties.filter((party) => party !== edited)}
          attachments={attachments}
          keepsAddress={!!edited && edited.email === ownerEmail}
          onSave={(party, proof) =>
            desk.change(withParty(desk.current(), edited?.email, party, proof))
          }
          onRemove={
            edited && edited.email !== ownerEmail
              ? () => desk.change(withParty(desk.current(), edited.email, null))
              : undefined
          }
          onClose={() => setEditedAt(null)}
        />
      )}
    </Section>
  );
}
