import { openDraft } from '@giaplai/client/contracts/drafts';
import { downloadFile } from '@giaplai/client/files/download';
import { Refusal } from '@giaplai/core/errors/refusal';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { limits } from '@giaplai/core/limits';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import { draftContract } from '../../dev/sample/steps';
import { latestContract, latestDraft } from '../support/drafting-screens';
import { answerAlert, expectRoute, openApp, press, setOnline, type } from './support/app';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';
import { engineTasks } from './support/web-views';

const twoParts = new TextEncoder().encode('%PDF-1.7'.padEnd(limits.partBytes + 1));

let api, an, contractId, isCut, stored;
beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp();
  contractId = (await draftContract([an, await api.signUp()])).contract.id;
  [isCut, stored] = [true, []];
  const call = api.call.bind(api);
  api.call = async (endpoint, input, ...rest) => {
    if (endpoint === fileEndpoints.uploadPart && input.parts === 2) {
      if (isCut && input.part === 1) throw new Refusal('unreachable');
      stored.push(input.part);
    }
    return call(endpoint, input, ...rest);
  };
  phone.pickable = { name: 'Bản vẽ.pdf', mediaType: 'application/pdf', bytes: twoParts };
  await openApp(api, an, '/settings');
});

async function startUntilCut(path: string, start: () => Promise<void>) {
  await act(async () => router.push(path));
  await start();
  await screen.findByText(/will go on by itself/);
  expect(screen.getByRole('progressbar', { name: /Uploading/ })).toHaveTextContent(/50%/);
}
const attach = () => startUntilCut(`/contracts/${contractId}/edit`, () => press('Attach a file'));

async function reconnect() {
  await setOnline(false);
  isCut = false;
  await setOnline(true);
}

test('a cut upload holds back sending and leaving, and goes on from its missing part', async () => {
  await attach();
  expect(new Directory(Paths.cache, 'DocumentPicker').list()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Send invites' })).toBeDisabled();
  await press('Back');
  await answerAlert('Stay');

  // The cut ends without the app ever having been offline.
  isCut = false;
  await waitFor(async () => expect((await latestDraft(an)).attachments).toHaveLength(1));
  const [file] = (await latestDraft(an)).attachments;
  expect(Buffer.compare(await downloadFile(an, contractId, file), twoParts)).toBe(0);
  expect(stored).toEqual([0, 1]);
  await press('Back');
  await expectRoute('/settings');
});

test('an upload that is stopped or left sends nothing more', async () => {
  await attach();
  await press('Stop the upload');
  expect(screen.getByRole('button', { name: 'Send invites' })).toBeEnabled();
  await press('Back');
  await attach();
  await press('Back');
  await answerAlert('Stop and leave');
  await expectRoute('/settings');
  await reconnect();
  expect(stored).toEqual([0, 0]);
});

test('sending shows the upload of the PDF to be signed, and outlasts a cut', async () => {
  engineTasks.makeBasePdf.mockReturnValueOnce(twoParts);
  await startUntilCut(`/contracts/${contractId}/edit`, async () => {
    await press('Send invites');
    await answerAlert('Send');
  });
  expect((await latestContract(an)).contract.status).toBe('draft');
  await reconnect();
  await screen.findByRole('heading', { name: 'Negotiating' });
  expect(stored).toEqual([0, 1]);
});

test('on a tablet, text written while an imported file waits is not replaced unasked', async () => {
  await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), width: 1280 } }));
  engineTasks.importFile.mockImplementation((bytes) => ({ format: 'pdf', bytes, notes: [] }));
  await startUntilCut('/contracts/new', () => press('Import PDF or Word'));
  await type('Title', 'Thuê kho');
  await type('Contract text', 'Viết trong lúc chờ.');
  await reconnect();
  await answerAlert('Go back');
  await screen.findByText('Draft saved');
  const { body } = await openDraft(an, [...api.contracts.values()].at(-1));
  expect(JSON.stringify(body)).toContain('lúc chờ');
});
