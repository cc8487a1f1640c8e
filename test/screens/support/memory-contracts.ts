import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import type { User } from '@giaplai/core/accounts/user';
import type { Command } from '@giaplai/core/contracts/commands';
import { commandEndpoints, contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { keysOwedBy, maySee, stateSeenBy } from '@giaplai/core/contracts/readers';
import { summaryFor, tabOf } from '@giaplai/core/contracts/summary';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { signingCodeRules, signingEndpoints } from '@giaplai/core/signing/endpoints';
import { foldForSearch } from '@giaplai/core/text/fold';
import { fixedSigningCode } from '../../../dev/fixed-signing-code';
import type { MemoryApi } from './memory-api';

export function pageFrom<Item>(
  all: Item[],
  { cursor = '0', limit }: { cursor?: string; limit: number },
) {
  const end = Number(cursor) + limit;
  return { items: all.slice(Number(cursor), end), next: end < all.length ? String(end) : null };
}

const mentions = (texts: unknown[], sought = '') =>
  foldForSearch(texts.join(' ')).includes(foldForSearch(sought));

export function answerContractCalls(api: MemoryApi) {
  function read(contractId: string, user: User) {
    const state = api.apply(contractId, { type: 'catchUp' });
    refuseUnless(maySee(state, user.id, api.now()), 'not_found');
    return stateSeenBy(state, user);
  }

  for (const [type, endpoint] of Object.entries(commandEndpoints)) {
    api.on(endpoint, ({ contractId, ...input }, { user }) =>
      stateSeenBy(api.apply(contractId, { ...input, type } as Command, user), user),
    );
  }
  api.on(contractEndpoints.get, ({ contractId }, { user }) => read(contractId, user));
  api.on(contractEndpoints.deleteDraft, ({ contractId }, { user }) => {
    refuseUnless(read(contractId, user).contract.status === 'draft', 'forbidden');
    api.contracts.delete(contractId);
    return {};
  });
  api.on(
    contractEndpoints.list,
    ({ tab, search, only, counterparty, type, endsFrom, endsBy, ...page }, { user }) => {
      const rows = [...api.contracts.values()].flatMap((state) => {
        if (!maySee(state, user.id, api.now())) return [];
        const row = summaryFor(state, user);
        const is = {
          needs_action: row.awaitedAction,
          disputed: row.status === 'disputed',
          owed_keys: keysOwedBy(state, user).length,
        };
        const conditions = [
          !tab || tabOf(row) === tab,
          !only || is[only],
          !type || row.type === type,
          !endsFrom || (row.endDate && row.endDate >= endsFrom),
          !endsBy || (row.endDate && row.endDate <= endsBy),
          mentions([row.title, row.number, ...row.counterparties], search),
          mentions(row.counterparties, counterparty),
        ];
        return conditions.every(Boolean) ? row : [];
      });
      return pageFrom(
        rows.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)),
        page,
      );
    },
  );

  const parts = new Map<string, Uint8Array>();
  api.on(fileEndpoints.uploadPart, ({ fileId, part }, { bytes }) => {
    parts.set(`${fileId}/${part}`, bytes!);
    return {};
  });
  api.on(fileEndpoints.downloadPart, ({ fileId, part }) => {
    const bytes = parts.get(`${fileId}/${part}`);
    refuseUnless(bytes, 'not_found');
    return bytes;
  });

  const wrongCodes = new Map<string, number>();
  const attemptsLeft = ({ id }: User) => signingCodeRules.attempts - (wrongCodes.get(id) ?? 0);
  const inMinutes = (minutes: number) =>
    new Date(api.now().getTime() + minutes * 60_000).toISOString();
  const secondsLeft = signingCodeRules.lockMinutes * 60;
  api.on(certificateEndpoints.methods, () => ({ providers: [], usbToken: false }));
  api.on(certificateEndpoints.latestRequest, () => ({ request: null }));
  api.on(signingEndpoints.lock, (_, { user }) =>
    attemptsLeft(user) > 0
      ? { lockedUntil: null, secondsLeft: 0 }
      : { lockedUntil: inMinutes(signingCodeRules.lockMinutes), secondsLeft },
  );
  api.on(signingEndpoints.sendCode, (_, { user }) => ({
    sentTo: user.email,
    expiresAt: inMinutes(signingCodeRules.validMinutes),
  }));
  api.on(
    signingEndpoints.signElectronically,
    ({ contractId, code, drawingRef, ...signature }, { user }) => {
      if (code !== fixedSigningCode) wrongCodes.set(user.id, (wrongCodes.get(user.id) ?? 0) + 1);
      if (attemptsLeft(user) <= 0) throw new Refusal('signing_locked', { secondsLeft });
      if (code !== fixedSigningCode)
        throw new Refusal('signing_code_wrong', { attemptsLeft: attemptsLeft(user) });
      return stateSeenBy(
        api.apply(
          contractId,
          { ...signature, type: 'sign', signatureBlobRef: drawingRef, certificate: null },
          user,
        ),
        user,
      );
    },
  );
}
