import { signIn } from '@giaplai/client/accounts/sign-in';
import { downloadFile } from '@giaplai/client/files/download';
import { uploadFile } from '@giaplai/client/files/upload';
import { Refusal } from '@giaplai/core/errors/refusal';
import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { pickFile, printHtml, saveFile } from '@/platform/files';
import { openShelf } from '@/platform/shelf';
import { withOfflineFiles } from '@/session/offline-files';
import { sealedStorage } from '@/session/sealed-storage';
import { SessionKeeper } from '@/session/session-keeper';
import { OFFLINE_BUDGET } from '@/store/offline-answers';
import { serverApi } from '@/store/server-api';
import { typedTextSlice } from '@/store/typed-text';
import { MemoryApi, type TestPerson } from './support/memory-api';
import { phone } from './support/phone';

const MARKER = 'MARKER-phat-vi-pham';
const contractId = crypto.randomUUID();
const fileOf = (text: string) => ({
  name: 'a.txt',
  mediaType: 'text/plain',
  bytes: new TextEncoder().encode(text),
});

let reply: () => Promise<unknown>;
const { probe } = serverApi.injectEndpoints({
  endpoints: (build) => ({ probe: build.query<unknown, string>({ query: () => reply }) }),
}).endpoints;

let api: MemoryApi;
let an: TestPerson;
let keeper: SessionKeeper;
beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp();
  keeper = new SessionKeeper({ api, crypto: api.crypto });
  await keeper.begin(an);
});
afterEach(() => keeper.signOut());

const session = () => keeper.getState()!.current!;
const cached = (name: string) => probe.select(name)(session().store.getState()).data;
const unsent = () => session().store.getState().kept.typedText.comment;
const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry : filesIn(entry)));
const signInAgain = async () =>
  keeper.begin(await signIn(keeper.visitor, { email: an.user.email, password: an.password }));

async function ask(name: string, answer: unknown) {
  reply = () => (answer instanceof Refusal ? Promise.reject(answer) : Promise.resolve(answer));
  await session().store.dispatch(probe.initiate(name, { forceRefetch: true }));
}

async function leaveTraces() {
  await ask('contract', MARKER);
  session().store.dispatch(typedTextSlice.actions.typed({ key: 'comment', text: MARKER }));
  const file = await uploadFile(await api.signUp(), contractId, fileOf(MARKER));
  await downloadFile(session().device, contractId, file);
  return file;
}

async function restart() {
  await session().close();
  keeper = new SessionKeeper(keeper.visitor);
  await keeper.restore();
}

test('answers, files and typed text are there after an offline restart, and stored only sealed', async () => {
  const file = await leaveTraces();
  phone.online = false;
  await restart();
  expect([cached('contract'), unsent()]).toEqual([MARKER, MARKER]);
  expect(new TextDecoder().decode(await downloadFile(session().device, contractId, file))).toBe(
    MARKER,
  );
  const stored = filesIn(Paths.document);
  expect(stored).toHaveLength(4);
  expect(stored.filter((entry) => Buffer.from(entry.bytesSync()).includes(MARKER))).toEqual([]);
});

test('a failed refresh keeps an answer, and lost access removes it', async () => {
  await ask('slow', 1);
  await ask('slow', new Refusal('timed_out'));
  await ask('lost', 2);
  await ask('lost', new Refusal('not_found'));
  await restart();
  expect([cached('slow'), cached('lost')]).toEqual([1, undefined]);
});

test('stored answers stay within their budget, and bytes are never stored as JSON', async () => {
  for (const name of 'abc') await ask(name, 'x'.repeat(OFFLINE_BUDGET * 0.4));
  await ask('bytes', { bytes: Uint8Array.of(1) });
  await restart();
  expect([...'abc'].filter(cached)).toHaveLength(2);
  expect(cached('bytes')).toBeUndefined();
});

test('past their budget, the files opened longest ago go first', async () => {
  const shelf = openShelf('small');
  const device = {
    ...an,
    api: await withOfflineFiles(an.api, shelf, sealedStorage(api.crypto, an.seed, shelf), 2500),
  };
  const [first, second, third] = await Promise.all(
    [...'abc'].map((letter) => uploadFile(an, contractId, fileOf(letter.repeat(1000)))),
  );
  for (const file of [first, second, first, third]) await downloadFile(device, contractId, file);
  phone.online = false;
  const tries = await Promise.allSettled(
    [first, second, third].map((file) => downloadFile(device, contractId, file)),
  );
  expect(tries.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('after a 401, unsent text waits for the same user and is hidden from the next', async () => {
  await leaveTraces();
  api.sessions.delete(an.token);
  await expect(keeper.refreshUser()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(keeper.getState()).toMatchObject({ current: null, ending: 'expired' });

  await keeper.begin(await api.signUp());
  expect([cached('contract'), unsent()]).toEqual([undefined, undefined]);
  await keeper.signOut();
  await signInAgain();
  expect([cached('contract'), unsent()]).toEqual([undefined, MARKER]);
});

test('signing out, even offline, leaves no session, cache or temporary file', async () => {
  await leaveTraces();
  phone.pickable = fileOf(MARKER);
  await pickFile();
  await printHtml(MARKER, 'proof.pdf');
  phone.online = false;
  await keeper.signOut();
  expect([...phone.keychain.keys()]).toEqual(['giaplai.device-key']);
  expect([Paths.document, Paths.cache].flatMap(filesIn).map(({ uri }) => uri)).toEqual([]);
});

test('pinned keys outlive a sign-out', async () => {
  session().device.knownKeys.set('binh@example.test', 'f00d');
  await waitFor(() =>
    expect(filesIn(Paths.document).map(({ name }) => name)).toContain(an.user.id),
  );
  await keeper.signOut();
  await signInAgain();
  expect(session().device.knownKeys.get('binh@example.test')).toBe('f00d');
});

test("a court reviewer's device stores nothing that they read", async () => {
  await keeper.signOut();
  await keeper.begin(await api.signUp({ role: 'court' }));
  await leaveTraces();
  session().device.knownKeys.set('binh@example.test', 'f00d');
  await restart();
  expect(filesIn(Paths.document)).toEqual([]);
});

test.each([
  ['../../Hợp đồng 01/2027.pdf', '-..-Hợp đồng 01-2027.pdf'],
  ['invoice\u202efdp.exe', 'invoice-fdp.exe'],
  [`${'ợ'.repeat(200)}.docx`, `${'ợ'.repeat(60)}.docx`],
  ['..', 'giaplai'],
  ['[Dự thảo] Hợp đồng.pdf', '(Dự thảo) Hợp đồng.pdf'],
])('a shared file cannot choose its folder or hide its kind: %#', async (name, expected) => {
  await saveFile({ ...fileOf(MARKER), name });
  expect(phone.shared).toMatchObject([{ name: expected }]);
});
