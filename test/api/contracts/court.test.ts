import { grantCourtAccess } from '@giaplai/client/contracts/court';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import { downloadFile } from '@giaplai/client/files/download';
import { openDrawing } from '@giaplai/client/signing/electronic';
import { addDays, dateInVietnam, startOfDate } from '@giaplai/core/calendar';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { courtEndpoints } from '@giaplai/core/court/endpoints';
import { parseCommand } from '@giaplai/server/admin/arguments';
import { DAY, HOUR } from '@giaplai/server/clock';
import { courtCommands } from '@giaplai/server/court/admin-commands';
import { beforeEach, expect, test } from 'vitest';
import type { TestPerson } from '../../../dev/people';
import { drawingFor } from '../../../dev/sample/drawing';
import { concludeContract, recordEvent, sendContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { historyOf, listedIds, listOf, noticesOf, outcomeOf, textFile } from './helpers';

const server = await serverForTests();
const [an, binh] = [await server.signUp(), await server.signUp()];
const attachment = textFile('Biên bản giao nhận');

let reviewer: TestPerson;
let contractId: string;
beforeEach(async () => {
  reviewer = await server.signUp({ role: 'court' });
  const state = await concludeContract([an, binh], { attachments: [attachment] });
  contractId = (await recordEvent([an], state, { terms: { type: 'breach_claim' } })).contract.id;
});

function admin(...args: string[]): Promise<string> {
  const { command, options } = parseCommand(courtCommands, args);
  return command.run(server.services, options);
}

async function grant(party: Device, days?: number) {
  const request = { reviewerEmail: reviewer.user.email, caseNumber: '12/2027/TLST-KDTM', days };
  return {
    contractId,
    grantId: (await grantCourtAccess(party, contractId, request)).grants.at(-1)!.id,
  };
}

const storedKeys = () =>
  server.db.selectFrom('wrappedKeys').select('id').where('userId', '=', reviewer.user.id).execute();

test('the operator adds a court and invites a reviewer, whom a disputing party can then pick', async () => {
  const [name, email] = ['Tòa án nhân dân khu vực 1', 'thu.ky@toaan.test'];
  expect(await outcomeOf(admin('invite-reviewer', '--email', email, '--court', name))).toBe(
    'court_unknown',
  );
  await admin('add-court', '--name', name);
  await admin('add-court', '--name', ` ${name.toUpperCase().normalize('NFD')}`);
  await admin('invite-reviewer', '--email', 'Thu.Ky@toaan.test', '--court', name.toLowerCase());
  expect(await admin('list-courts')).toBe(`${name}\n  ${email} (invited)`);
  expect((await server.inbox.waitFor(email)).text).toContain(name);
  expect(await outcomeOf(admin('invite-reviewer', '--email', an.user.email, '--court', name))).toBe(
    'reviewer_address_taken',
  );

  expect((await server.signUp({ email, verified: false })).user).toMatchObject({
    role: 'court',
    courtName: name,
  });
  const { courts } = await binh.api.call(courtEndpoints.list, { contractId });
  expect(courts.find((court) => court.name === name)).toMatchObject({ reviewers: [{ email }] });

  contractId = (await sendContract([an, binh])).contract.id;
  expect(await outcomeOf(an.api.call(courtEndpoints.list, { contractId }))).toBe('never_disputed');
  expect(await outcomeOf(grant(an))).toBe('never_disputed');
});

test('a reviewer reads everything after a grant, and the parties see each sitting', async () => {
  const tomorrow = startOfDate(addDays(dateInVietnam(server.clock.now()), 1));
  server.clock.offsetMs += Date.parse(tomorrow) - server.clock.now().getTime();
  expect(await listedIds(reviewer)).toEqual([]);
  await grant(an);
  expect(await listedIds(reviewer)).toEqual([contractId]);
  expect(await noticesOf(reviewer, contractId)).toMatchObject([{ kind: 'court_granted' }]);
  expect(await historyOf(binh, contractId, 'court_read')).toEqual([]);

  const [state] = await Promise.all([1, 2, 3].map(() => fetchContract(reviewer, contractId)));
  const { attachments } = await openVersion(reviewer, state, state.versions[0].id);
  expect(await downloadFile(reviewer, contractId, attachments[0])).toEqual(attachment.bytes);
  expect(await openDrawing(reviewer, state, state.signatures[0])).toEqual(
    drawingFor(an.user.email),
  );
  server.clock.offsetMs += HOUR;
  await fetchContract(reviewer, contractId);
  const reads = await historyOf(binh, contractId, 'court_read');
  expect(reads.map(({ detail }) => detail.read)).toEqual(['records', 'files', 'records']);
  expect(reads[0]).toMatchObject({
    actorId: reviewer.user.id,
    detail: { caseNumber: '12/2027/TLST-KDTM' },
  });
  expect(await noticesOf(binh, contractId, 'court_read')).toHaveLength(1);

  server.clock.offsetMs += DAY;
  await fetchContract(reviewer, contractId);
  expect(await noticesOf(binh, contractId, 'court_read')).toHaveLength(2);
});

test('a reviewer sees the case number in the list, and finds the contract by it', async () => {
  await grant(an);
  await grant(binh);
  expect(await listOf(reviewer, { search: '12/2027/tlst' })).toMatchObject([
    { id: contractId, caseNumbers: ['12/2027/TLST-KDTM'] },
  ]);
  expect(await listedIds(reviewer, { search: '13/2027/TLST-DS' })).toEqual([]);
});

test('each side ends only its own grant, and the keys go with the last one', async () => {
  const [ours, theirs] = [await grant(an), await grant(binh)];
  expect(await outcomeOf(an.api.call(commandEndpoints.revokeCourtAccess, theirs))).toBe(
    'other_sides_grant',
  );
  await an.api.call(commandEndpoints.revokeCourtAccess, ours);
  const state = await fetchContract(reviewer, contractId);
  expect(await outcomeOf(openVersion(reviewer, state, state.versions[0].id))).toBe('ok');
  await binh.api.call(commandEndpoints.revokeCourtAccess, theirs);
  expect([await storedKeys(), await listedIds(reviewer)]).toEqual([[], []]);
});

test('a renewed grant lasts longer, and at its end the keys are deleted unasked', async () => {
  await an.api.call(commandEndpoints.renewCourtAccess, { ...(await grant(an, 1)), days: 10 });
  await server.advance(9 * DAY);
  expect(await storedKeys()).toHaveLength(2);
  await server.advance(DAY);
  expect(await storedKeys()).toEqual([]);
  expect(await noticesOf(binh, contractId, 'court_expired')).toHaveLength(1);
  expect((await server.inbox.waitFor(reviewer.user.email, /expired/)).links).toEqual([]);
});

test('a signer who has left their seat is not told of the court’s reads', async () => {
  await grant(an);
  await server.db
    .updateTable('parties')
    .set({ leftAt: server.clock.now().toISOString() })
    .where((where) => where.and({ contractId, userId: binh.user.id }))
    .execute();
  await fetchContract(reviewer, contractId);
  const told = await server.db
    .selectFrom('notices')
    .select('userId')
    .where((where) => where.and({ contractId, kind: 'court_read' }))
    .execute();
  expect(told).toEqual([{ userId: an.user.id }]);
});
