import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openComments, postComment } from '@giaplai/client/contracts/comments';
import { bodyOf, clause } from '@giaplai/core/body/builders';
import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { expect, test } from 'vitest';
import { fixedSigningCode } from '../../../dev/fixed-signing-code';
import {
  agreeContract,
  concludeContract,
  draftContract,
  recordEvent,
  sendContract,
} from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { textFile } from './helpers';

const server = await serverForTests();
const [an, binh] = [await server.signUp(), await server.signUp()];

async function dumpDatabase(): Promise<string> {
  const { pool } = server.services;
  const tables = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const everyRow = tables.rows.map(({ name }) => `select whole::text from ${name} whole`);
  return (await pool.query(everyRow.join(' union all '))).rows.map(({ whole }) => whole).join('\n');
}

async function dumpFiles(): Promise<string[]> {
  const entries = await readdir(server.dataDir, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map((file) => join(file.parentPath, file.name));
  return Promise.all(paths.map(async (path) => path + (await readFile(path, 'latin1'))));
}

/** As text, as hex, and as base64 at each of its three alignments. */
function holds(dump: string, marker: string): boolean {
  const inBase64 = [0, 1, 2].map((skip) => btoa(marker.slice(skip)).slice(0, -4));
  return [marker, Buffer.from(marker).toString('hex'), ...inBase64].some((form) =>
    dump.includes(form),
  );
}

test('what the parties write is found nowhere in the database, file store, logs or mail', async () => {
  const marker = 'zqxsecretmarker7741';
  const title = 'zqxreadabletitle';
  const attachments = [textFile(marker, `${marker}.txt`)];
  const sketch = { terms: { title }, document: bodyOf([clause(marker)]), attachments };
  await draftContract([an, binh], sketch);
  await sendContract([an, binh], { pdf: textFile(`%PDF-1.7 ${marker}`, `${marker}.pdf`) });
  let state = await concludeContract([an, binh], sketch);
  state = await recordEvent([binh], state, { terms: { type: 'breach_claim' }, reason: marker });
  state = await postComment(binh, state, { versionId: state.versions[0].id, text: marker });
  expect(await openComments(an, state)).toMatchObject([{ text: marker }]);
  await server.runDueJobs();

  const database = await dumpDatabase();
  const files = await dumpFiles();
  const mail = JSON.stringify(server.inbox.mails);
  const logs = server.logs.join();
  expect([database, files.join(), mail, logs].map((dump) => holds(dump, marker))).not.toContain(
    true,
  );

  // The search does find what the server is meant to know.
  expect([database, mail, logs].map((dump) => holds(dump, title))).toEqual([true, true, false]);
  expect(files.length).toBeGreaterThanOrEqual(7);
  expect(logs).toContain('signElectronically');
});

test('a signing code is in its mail, and nowhere on the server', async () => {
  const { contract, versions } = await agreeContract([an, binh]);
  await an.api.call(signingEndpoints.sendCode, {
    contractId: contract.id,
    statement: versions[0].statement,
  });
  const asWord = new RegExp(`(?<![\\w.+/])${fixedSigningCode}\\b`);
  expect(server.inbox.to(an.user.email).findLast(({ code }) => code)?.text).toMatch(asWord);
  expect(asWord.test((await dumpDatabase()) + server.logs.join())).toBe(false);
});
