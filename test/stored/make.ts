// `npm run store-set`: records what this version writes, in a folder named after the version.
import { execFileSync } from 'node:child_process';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { postComment } from '@giaplai/client/contracts/comments';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { verifierRelyingOn } from '@giaplai/client/evidence/app-verifier';
import { exportPackage } from '@giaplai/client/evidence/export-package';
import { saveOwnTemplate } from '@giaplai/client/templates/own-templates';
import { article, bodyOf, clause, footnote, table, text } from '@giaplai/core/body/builders';
import { testAuthority } from '../../dev/certificates/authority';
import { startLocalChain } from '../../dev/chain/local-chain';
import { madeUpIdNumber } from '../../dev/identity/made-up-holder';
import { signWithCertificate } from '../../dev/sample/certificate-steps';
import * as steps from '../../dev/sample/steps';
import { version } from '../../package.json';
import { textFile } from '../api/contracts/helpers';
import { tools } from '../api/evidence/packages';
import { startTestServer } from '../support/server';
import { readEverything } from './read-everything';
import { storedSet } from './sets';

const node = await startLocalChain({ blockMs: 100 });
const server = await startTestServer({
  realScrypt: true,
  basePdfs: true,
  services: { chain: node.chain },
});
const anh = await server.signUp({ email: 'anh@example.test', fullName: 'Nguyễn Thị Ánh' });
const duc = await server.signUp({ email: 'duc@example.test', fullName: 'Trần Văn Đức' });

const sale = (tonnes: number) =>
  bodyOf([
    article('Hàng hóa'),
    clause(['Bên A bán cho Bên B ', text(`${tonnes} tấn`, 'bold'), ' cà phê.', footnote('Loại 1')]),
    table([
      ['Đợt', 'Ngày giao'],
      ['1', '15/3'],
    ]),
  ]);
await saveOwnTemplate(anh, 'Mẫu mua bán', { document: sale(1), images: {} });
await steps.draftContract([anh, duc], { document: sale(2) });
const [bareAnh, bareDuc] = [anh, duc].map((person) => ({ ...person, basePdfs: undefined }));
await steps.signAll([bareDuc], await steps.agreeContract([bareDuc, bareAnh]));

let state = await steps.sendContract([bareAnh, duc], {
  document: sale(20),
  attachments: [textFile('Báo giá')],
});
state = await postComment(duc, state, { versionId: state.versions[0].id, text: 'Cần 25 tấn.' });
state = await steps.approveAll(
  [anh, duc],
  await steps.reviseContract(duc, state, { document: sale(25) }),
);
const certificate = testAuthority.issue({
  name: anh.user.fullName,
  idNumber: madeUpIdNumber(anh.user.email),
});
state = await steps.signAll([duc], await signWithCertificate(anh, state, { certificate }));
state = await steps.recordEvent([duc, anh], state, { terms: { type: 'appendix', newValueVnd: 1 } });
while (state.anchors.some(({ status }) => status === 'pending'))
  state = await sleep(250).then(() => fetchContract(anh, state.contract.id));

const { expected, readChain } = await verifierRelyingOn(anh, tools);
const readings = state.anchors.map(async ({ txId, inclusion }) => [
  txId,
  await readChain(txId!, inclusion!.blockNumber),
]);
const facts = {
  login: { email: anh.user.email, password: anh.password },
  network: expected.chain,
  roots: expected.certificates?.roots,
  readings: Object.fromEntries(await Promise.all(readings)),
  readable: await readEverything(anh),
};
const evidence = await exportPackage(anh, state, tools);
await server.runDueJobs();
await server.stopServing();

// As plain statements with no psql commands, so that loading it needs no program but the tests.
const dump = execFileSync('pg_dump', [
  '--inserts',
  '--no-owner',
  '--no-privileges',
  server.databaseUrl,
]);
const { path } = storedSet(version);
await rm(path('files'), { recursive: true, force: true });
await mkdir(path('files'), { recursive: true });
await cp(join(server.dataDir, 'files/contracts'), path('files/contracts'), { recursive: true });
await writeFile(path('database.sql.gz'), gzipSync(`${dump}`.replace(/^\\.*/gm, '')));
await writeFile(path('evidence.zip'), evidence.bytes);
await writeFile(path('facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
await Promise.all([server.stop(), node.stop()]);
