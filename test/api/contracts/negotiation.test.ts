import { openComments, postComment } from '@giaplai/client/contracts/comments';
import { draftRefOf, newDraftRef, openDraft, saveDraft } from '@giaplai/client/contracts/drafts';
import { createInviteLink, redeemInviteLink } from '@giaplai/client/contracts/invite-links';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { proposeVersion } from '@giaplai/client/contracts/propose';
import { fetchContract, shareAllOwedKeys } from '@giaplai/client/contracts/sharing';
import { attest } from '@giaplai/client/keys/account-keys';
import { acts } from '@giaplai/core/contracts/acts';
import { commandEndpoints, contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { partyOf } from '@giaplai/core/contracts/lookups';
import { limits } from '@giaplai/core/limits';
import { describe, expect, test } from 'vitest';
import {
  agreeContract,
  approveAll,
  concludeContract,
  draftContract,
  reviseContract,
  sendContract,
  signAll,
} from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { historyOf, intercepting, listedIds, losingReplies, noticesOf, outcomeOf } from './helpers';

const server = await serverForTests();
const [an, binh] = [await server.signUp(), await server.signUp()];
const signersWith = (...emails: string[]) =>
  [an.user.email, ...emails].map((email, index) => ({
    email,
    role: 'signer' as const,
    side: 'ABC'[index],
  }));

describe('drafts', () => {
  test.each([
    [{ title: 'ab' }, 'title_length'],
    [{ title: 'a'.repeat(201) }, 'title_length'],
    [{ title: 'a'.repeat(200), valueVnd: 0, endDate: '2027-03-01' }, 'ok'],
    [{ valueVnd: -1 }, 'value_invalid'],
    [{ valueVnd: 1.5 }, 'value_invalid'],
    [{ valueVnd: 2 ** 53 }, 'value_invalid'],
    [{ endDate: '2027-02-28' }, 'end_before_start'],
    [{ startDate: '2027-02-30' }, 'date_invalid'],
  ])('the server checks the terms itself (%#)', async (change, outcome) => {
    const terms = { title: 'Hợp đồng', type: 'sale', startDate: '2027-03-01', ...change };
    const careless = intercepting(an, 'saveDraft', (send) => send({ terms }));
    expect(await outcomeOf(draftContract([careless]))).toBe(outcome);
  });

  test.each([4_800_000_000, Number.MAX_SAFE_INTEGER])(
    '%i đồng and odd text are stored exactly',
    async (valueVnd) => {
      const terms = { valueVnd, title: `O'Brien "{a,b}" \\u0000 $1 😀` };
      const { contract } = await draftContract([an], { terms });
      expect((await fetchContract(an, contract.id)).contract).toMatchObject(terms);
    },
  );

  test('only a verified user drafts, and only under the id that their key gives', async () => {
    const unverified = await server.signUp({ verified: false });
    expect(await outcomeOf(draftContract([unverified]))).toBe('identity_required');
    const { contractId } = newDraftRef(binh);
    const squatter = intercepting(an, 'saveDraft', (send) => send({ contractId }));
    expect(await outcomeOf(draftContract([squatter]))).toBe('not_found');
  });

  test('a doubled save is one save, and of two different ones the later is refused', async () => {
    const content = await openDraft(an, await draftContract([an]));
    const ref = newDraftRef(an);
    const [first, second] = await Promise.all([
      saveDraft(an, ref, content),
      saveDraft(an, ref, content),
    ]);
    expect(second).toEqual(first);
    const retitle = (title: string) =>
      outcomeOf(
        saveDraft(an, draftRefOf(first), { ...content, terms: { ...content.terms, title } }),
      );
    expect((await Promise.all(['Một', 'Hai'].map(retitle))).sort()).toEqual(['ok', 'stale_draft']);
  });

  test('users delete only their own drafts, and a late save brings none back', async () => {
    const [draft, sent] = [await draftContract([an, binh]), await sendContract([an, binh])];
    const remove = ({ api }: typeof an, { contract }: typeof sent) =>
      outcomeOf(api.call(contractEndpoints.deleteDraft, { contractId: contract.id }));
    expect(await remove(binh, draft)).toBe('not_found');
    expect(await remove(binh, sent)).toBe('owner_only');
    expect(await remove(an, sent)).toBe('wrong_status');
    expect(await remove(an, draft)).toBe('ok');
    expect(await outcomeOf(saveDraft(an, draftRefOf(draft), await openDraft(an, draft)))).toBe(
      'not_found',
    );
    expect(await listedIds(an)).not.toContain(draft.contract.id);
  });

  test('the server itself requires two signers', async () => {
    const careless = intercepting(an, 'propose', (send, input) => {
      const statement = { ...input.statement, signers: input.statement.signers.slice(0, 1) };
      return send({ statement, act: attest(an.keys, acts.propose(statement)) });
    });
    expect(await outcomeOf(sendContract([careless, binh]))).toBe('too_few_signers');
  });
});

describe('invitations', () => {
  test('Field report: E-mail letter case locks the invitee out', async () => {
    const { contract } = await sendContract([an], {
      parties: signersWith('An.Nguyen@Example.test '),
    });
    const invitee = await server.signUp({ email: 'an.nguyen@example.test', verified: false });
    const read = async () =>
      outcomeOf(
        openVersion(invitee, await fetchContract(invitee, contract.id), contract.currentVersionId!),
      );
    expect(await listedIds(invitee)).toEqual([contract.id]);
    expect(await read()).toBe('waiting_for_access');
    await shareAllOwedKeys(an);
    expect(await read()).toBe('ok');
    expect(await listedIds(an, { only: 'owed_keys' })).toEqual([]);
    expect(await outcomeOf(approveAll([invitee], await fetchContract(invitee, contract.id)))).toBe(
      'identity_required',
    );

    const parties = signersWith('An.Nguyen@Example.test', 'an.nguyen@example.test');
    expect(await outcomeOf(sendContract([an], { parties }))).toBe('party_repeated');
  });

  test('an invitation that is being committed during sign-up is bound', async () => {
    const email = 'cung.luc@example.test';
    const { pool } = server.services;
    const waiting = async () =>
      (
        await pool.query(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
      ).rowCount;
    await server.runDueJobs();

    // The invitation has looked for the account, and is held just before it would commit.
    const brake = await pool.connect();
    const held = intercepting(an, 'propose', async (send) => {
      await brake.query('begin; lock table history');
      return send();
    });
    const sent = sendContract([held], { parties: signersWith(email) });
    await expect.poll(waiting, { timeout: 10_000 }).toBe(1);
    const signedUp = server.signUp({ email });
    await expect.poll(waiting, { timeout: 10_000 }).toBe(2);
    brake.release(true);
    expect(await listedIds(await signedUp)).toEqual([(await sent).contract.id]);
  });

  test('a shared link opens the contract at once, and only once', async () => {
    const email = 'lien.ket@example.test';
    const sent = await sendContract([an], { parties: signersWith(email, binh.user.email) });
    const secret = await createInviteLink(an, sent, email);
    expect((await fetchContract(binh, sent.contract.id)).links[0].keys).toEqual([]);
    const invitee = await server.signUp({ email });
    const before = await fetchContract(invitee, sent.contract.id);
    const after = await redeemInviteLink(invitee, before, secret);
    expect(await outcomeOf(openVersion(invitee, after, sent.versions[0].id))).toBe('ok');
    expect(await outcomeOf(redeemInviteLink(invitee, before, secret))).toBe('link_invalid');
  });

  test('Field report: Fix or remove a party after sending', async () => {
    let state = await sendContract([an], { parties: signersWith('go.nham@example.test') });
    const contractId = state.contract.id;
    state = await reviseContract(an, state, { parties: signersWith(binh.user.email) });
    const mistyped = await server.signUp({ email: 'go.nham@example.test' });
    expect(await outcomeOf(fetchContract(mistyped, contractId))).toBe('not_found');
    expect(await noticesOf(mistyped, contractId)).toEqual([]);

    state = await signAll([binh], await approveAll([an, binh], state));
    await reviseContract(an, state, { parties: signersWith('nguoi.moi@example.test') });
    state = await fetchContract(an, contractId);
    expect(state.signatures).toMatchObject([{ replacedAt: expect.any(String) }]);
    expect(state.parties.filter(({ approvedVersionId }) => approvedVersionId)).toEqual([]);
    expect(new Set(state.wrappedKeys.map(({ userId }) => userId))).toEqual(new Set([an.user.id]));
    expect(await historyOf(an, contractId, 'signed')).toHaveLength(1);
    expect(await listedIds(binh)).not.toContain(contractId);
  });

  test('a viewer who leaves gets that one answer, and no more', async () => {
    const viewer = await server.signUp();
    const sent = await sendContract([an, binh], { viewers: [viewer] });
    const leaving = { contractId: sent.contract.id, partyId: partyOf(sent, viewer.user.id)!.id };
    expect(
      partyOf(await viewer.api.call(commandEndpoints.removeViewer, leaving), viewer.user.id),
    ).toBeUndefined();
    expect(await outcomeOf(fetchContract(viewer, sent.contract.id))).toBe('not_found');
  });

  test('inviting a reviewer’s address does not reveal their account', async () => {
    const reviewer = await server.signUp({ role: 'court' });
    const sent = await sendContract([an], { parties: signersWith(reviewer.user.email) });
    expect(sent.people.map(({ id }) => id)).toEqual([an.user.id]);
    expect(await historyOf(an, sent.contract.id, 'invited')).toMatchObject([
      { personName: reviewer.user.email },
    ]);
    expect(await listedIds(reviewer)).toEqual([]);
  });
});

describe('writes', () => {
  test('Field report: One person signs twice, for a comment and a refusal', async () => {
    const state = await sendContract([an, binh]);
    const contractId = state.contract.id;
    const comment = { id: crypto.randomUUID(), versionId: state.versions[0].id, text: 'Giá cao.' };
    await outcomeOf(postComment(losingReplies(binh, 'comment'), state, comment));
    expect((await postComment(binh, state, comment)).comments).toHaveLength(1);

    const decline = () =>
      binh.api.call(commandEndpoints.decline, { contractId }, { idempotencyKey: comment.id });
    await Promise.all([decline(), decline()]);
    expect((await noticesOf(an, contractId)).map(({ kind }) => kind)).toEqual([
      'commented',
      'declined',
    ]);
  });

  test('ids copied from another contract leave that contract untouched', async () => {
    let victim = await agreeContract([an, binh]);
    const comment = { id: crypto.randomUUID(), versionId: victim.versions[0].id };
    victim = await postComment(an, victim, { ...comment, text: 'Của tôi.' });

    const accomplice = await server.signUp();
    const draft = await draftContract([binh, accomplice]);
    const copy = await proposeVersion(binh, {
      contractId: draft.contract.id,
      basedOn: null,
      content: await openDraft(binh, draft),
      versionId: comment.versionId,
    });
    await postComment(binh, copy, { ...comment, text: 'Ghi đè.' });
    await signAll([binh, accomplice], await approveAll([binh, accomplice], copy));

    expect(await fetchContract(an, victim.contract.id)).toEqual(victim);
    victim = await signAll([an, binh], victim);
    expect(victim.contract.status).toBe('in_force');
    expect(await openComments(binh, victim)).toMatchObject([{ text: 'Của tôi.' }]);
  });

  test('nobody can swell a contract without end, or use up what others may add', async () => {
    const viewer = await server.signUp();
    const state = await sendContract([an, binh], { viewers: [viewer] });
    const comment = (device: typeof an) =>
      outcomeOf(
        postComment(device, state, { versionId: state.versions[0].id, text: 'a'.repeat(10_000) }),
      );
    const usedBytes = limits.recordBytesPerSide - 20_000;
    await server.db
      .insertInto('allowances')
      .values({ contractId: state.contract.id, side: 'A', purse: 'viewer', usedBytes })
      .execute();
    expect([await comment(viewer), await comment(viewer)]).toEqual(['ok', 'allowance_used']);
    expect([await comment(an), await comment(binh)]).toEqual(['ok', 'ok']);
  });

  test('the database refuses to delete or rewrite evidence, directly or by a cascade', async () => {
    const state = await concludeContract([an, binh]);
    const tables = [
      'anchors',
      'signatures',
      'versions',
      'approvals',
      'events',
      'parties',
      'history',
      'notices',
      'files',
      'contracts',
      'users',
    ];
    for (const statement of [
      ...tables.map((table) => `delete from ${table}`),
      ...tables.map((table) => `truncate ${table} cascade`),
      `update history set actor_name = 'someone else'`,
      `update anchors set subject_hash = salt`,
      `update signatures set signed_at = now()`,
      `update versions set sha256 = ''`,
    ]) {
      await server.runDueJobs();
      await expect(server.services.pool.query(statement), statement).rejects.toThrow(
        /alter evidence|foreign key/,
      );
    }
    expect(await fetchContract(binh, state.contract.id)).toEqual(state);
  });
});
