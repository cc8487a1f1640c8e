import { currentVersion, personOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { goBack } from '@/components/ScreenHeader';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useSubmit } from '@/hooks/use-submit';
import { signalChange } from '@/store/feed-signals';
import { Composer } from './Composer';
import { useDesk } from './use-desk';
import { usePrintWarning } from './use-print-warning';
import { demandSendable, useProposal } from './use-proposal';
import { useRevisionWarning } from './use-revision-warning';
import { isUnchanged, withClausesTraced, type Work } from './work';

/** `fresh` follows the current version, which can change while the user is writing. */
export function RevisionComposer({
  situation,
  fresh,
}: {
  situation: Situation;
  fresh: Work;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const acceptsPrint = usePrintWarning();
  const toast = useToast();
  const desk = useDesk(fresh);
  const { state } = situation;
  const { uploader, propose } = useProposal(fresh.contractId);
  const warning = useRevisionWarning(state);
  const negotiation = `/contracts/${fresh.contractId}/negotiate` as const;
  const latest = currentVersion(state);
  const obstacle = obstacleTo.revise(situation);

  const sending = useSubmit(
    desk.form,
    async (terms) => {
      const work = desk.current();
      const { parties, attachments, base } = work;
      const body = withClausesTraced(work);
      const content = { terms, parties, body, attachments };
      demandSendable(content);
      // Sending a version again is how it gets the base PDF that it lacks.
      refuseUnless(!isUnchanged(work) || !latest.statement.basePdfSha256, 'revision_unchanged');
      if (!(await acceptsPrint(content))) return;
      if (warning.undoesSomething && !(await confirm(warning.question))) return;
      desk.change({ body });
      const isSent = await propose(base.id, content).finally(() => signalChange(fresh.contractId));
      if (!isSent) return;
      desk.close();
      toast.show(t('compose.revisionSent'));
      router.dismissTo(negotiation);
    },
    { deadline_past: 'deadline' },
  );
  const discarding = useAction(async () => {
    const question = {
      title: t('compose.discardTitle'),
      message: t('compose.discardMessage'),
      confirmLabel: t('compose.discard'),
      destructive: true,
    };
    if (!isUnchanged(desk.current()) && !(await confirm(question))) return;
    desk.close();
    goBack(negotiation);
  });

  const isBehind = fresh.base.id !== desk.work.base.id && !sending.busy;
  const merge = (): void => {
    sending.reset();
    desk.rebase(fresh.base);
  };
  const arrival = t('compose.versionArrived', {
    name: personOf(state, latest.authorId)?.fullName,
    number: latest.number,
  });
  return (
    <Composer
      desk={desk}
      title={t('compose.proposeRevision')}
      subtitle={state.contract.title}
      backTo={negotiation}
      ownerEmail={personOf(state, state.contract.ownerId)?.email}
      startsInText={fresh.body.format === 'written'}
      notice={
        obstacle ? (
          <Banner tone="warning" message={format.error(obstacle)} />
        ) : (
          isBehind && (
            <Banner
              tone="warning"
              message={arrival}
              action={{ label: t('compose.merge'), onPress: merge }}
            />
          )
        )
      }
      send={{
        label: t('compose.sendRevision'),
        note: warning.question.message,
        action: sending,
        uploader,
        disabled: isBehind || !!obstacle,
      }}
      discard={{ label: t('compose.discard'), action: discarding }}
    />
  );
}
