import { confirmHandOff, type StartedSigning } from '@giaplai/client/certificates/signing';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { certificateEndpoints, type SigningRequest } from '@giaplai/core/certificates/endpoints';
import { subjectIdOf, subjectOf } from '@giaplai/core/contracts/lookups';
import type { Statement } from '@giaplai/core/contracts/statements';
import { useEffect, useState } from 'react';
import { useDevice } from '@/contexts/SessionContext';
import { useAction, type Action } from '@/hooks/use-action';
import { haptics } from '@/platform/haptics';
import { useLatestRequest } from '@/store/certificates';
import { useContractChange } from '@/store/contracts';
import type { MethodProps } from '../method';

export interface FollowedRequest {
  request: SigningRequest | null;
  onStarted(started: StartedSigning): void;
  confirm: Action;
  dismiss: Action;
}

export function useSigningRequest(
  statement: Statement,
  target: MethodProps['target'],
): FollowedRequest {
  const { contractId } = statement;
  const device = useDevice();
  const change = useContractChange();
  const [latest, remember] = useLatestRequest(contractId);
  const [startedHere, setStartedHere] = useState<string | null>(null);
  const isShown =
    latest?.subjectId === subjectIdOf(subjectOf(statement)) && latest.stage !== 'cancelled';
  const request = isShown ? latest : null;

  const confirm = useAction(async () => {
    if (!request) return;
    const state = await change(() => fetchContract(device, contractId));
    remember(await confirmHandOff(device, state, { ...request, target }));
  });
  const dismiss = useAction(async () => {
    if (!request) return;
    confirm.reset();
    remember(
      await device.api.call(certificateEndpoints.cancel, { contractId, requestId: request.id }),
    );
  });

  // The server's word alone must never make this device sign: only a request begun here, with
  // consent given, is confirmed unasked.
  const isDue = request?.stage === 'awaiting_act' && request.id === startedHere;
  const { run: confirmNow } = confirm;
  useEffect(() => {
    if (isDue) void confirmNow();
  }, [isDue, confirmNow]);

  const isSigned = request?.stage === 'signed';
  useEffect(() => {
    if (!isSigned) return;
    haptics.success();
    // If this fails, the change feed brings the signature.
    change((own) => fetchContract(own, contractId)).catch(console.warn);
  }, [isSigned, change, contractId]);

  return {
    request,
    confirm,
    dismiss,
    onStarted({ target: _, ...started }) {
      setStartedHere(started.id);
      remember(started);
    },
  };
}
