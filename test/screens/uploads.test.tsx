import { openDraft } from '@giaplai/client/contracts/drafts';
import { downloadFile } from '@giaplai/client/files/download';
import { Refusal } from '@giaplai/core/errors/refusal';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { limits } from '@giaplai/core/limits';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { Dimensions, Keyboard } from 'react-native';
import { pack } from '@/documents/dom/parcel';
import { concludeContract, draftContract, sendContract } from '../../dev/sample/steps';
import { latestContract, latestDraft } from '../support/drafting-screens';
import { answerAlert, expectRoute, openApp, press, setOnline, type } from './support/app';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';
import { EditorDom, engineTasks } from './support/web-views';

const twoParts = new TextEncoder().encode('%PDF-1.7'.padEnd(limits.partBytes + 1));

const setWidth = (width: number) =>
  act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));

let api, an, binh, contractId, isCut, fault, stored;
beforeEach(async () => {
  await setWidth(390);
  api = new MemoryApi();
  an = await api.signUp();
  binh = await api.signUp();
  contractId = (await draftContract([an, binh])).contract.id;
  [isCut, fault, stored] = [true, 'unreachable', []];
  const call = api.call.bind(api);
  api.call = async (endpoint, input, ...rest) => {
    if (endpoint === fileEndpoints.uploadPart && input.parts === 2) {
      if (isCut && input.part === 1) throw new Refusal(fault);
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

test('sending shows the upload of the PDF to be signed, takes no typing, and outlasts a cut', async () => {
  await setWidth(1280);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  engineTasks.makeBasePdf.mockReturnValueOnce(twoParts);
  await startUntilCut(`/contracts/${contractId}/edit`, async () => {
    await press('Send invites');
    await answerAlert('Send');
  });
  expect((await latestContract(an)).contract.status).toBe('draft');
  expect(dismiss).toHaveBeenCalled();
  expect(screen.getByLabelText('Title')).toHaveProp('readOnly', true);
  expect(screen.UNSAFE_getByType(EditorDom).props.readOnly).toBe(true);
  await reconnect();
  await screen.findByRole('heading', { name: 'Negotiating' });
  expect(stored).toEqual([0, 1]);
});

test('on a tablet, text written while an imported file waits is not replaced unasked', async () => {
  await setWidth(1280);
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

test('on a link too slow for any part, an upload pauses until it is tried again', async () => {
  fault = 'timed_out';
  await act(async () => router.push(`/contracts/${contractId}/edit`));
  await press('Attach a file');
  await screen.findByText(/paused: the connection is too slow/);
  await reconnect();
  expect(stored).toEqual([0]);
  await press('Try again');
  await waitFor(async () => expect((await latestDraft(an)).attachments).toHaveLength(1));
  expect(stored).toEqual([0, 1]);
});

test('stopping frees the form while the PDF is still being made, and nothing is sent', async () => {
  let finish;
  engineTasks.makeBasePdf.mockImplementationOnce(
    () => new Promise((resolve) => (finish = resolve)),
  );
  await act(async () => router.push(`/contracts/${contractId}/edit`));
  await press('Send invites');
  await answerAlert('Send');
  await waitFor(() => expect(finish).toBeDefined());
  await press('Stop the upload');
  expect(screen.getByLabelText('Title')).not.toHaveProp('readOnly', true);
  await act(async () => finish(twoParts));
  await type('Title', 'Thuê kho');
  await waitFor(async () => expect((await latestDraft(an)).terms.title).toBe('Thuê kho'));
  expect(stored).toEqual([]);
});

test('closing a new signer’s sheet stops its revision, even if the connection returns during the question', async () => {
  const { contract } = await sendContract([an, binh]);
  engineTasks.makeBasePdf.mockReturnValueOnce(twoParts);
  await startUntilCut(`/contracts/${contract.id}/parties`, async () => {
    await press('Add party');
    await type('E-mail', 'nham@example.test');
    await press(/Signer/, 'tab');
    await press('Add');
    await answerAlert('Send');
  });
  expect(screen.getByLabelText('E-mail')).toHaveProp('readOnly', true);
  await press('Close');
  await reconnect();
  await answerAlert('Discard changes');
  expect(stored).toEqual([0]);
  expect((await latestContract(an)).versions).toHaveLength(1);
});

test('a step back from an event asks about its attachment', async () => {
  const { contract } = await concludeContract([an, binh]);
  await startUntilCut(`/contracts/${contract.id}/events/new`, async () => {
    await press(/breach/i);
    await press('Attach a file');
  });
  await press('Back');
  await answerAlert('Stay');
  await press('Back');
  await answerAlert('Stop and leave');
  await reconnect();
  expect(stored).toEqual([0]);
});

test('leaving the editor asks about its picture', async () => {
  await startUntilCut(`/contracts/${contractId}/edit`, async () => {
    await press(/^Edit (the )?text/);
    await screen.findByLabelText('Contract text');
    const { storePicture } = screen.UNSAFE_getByType(EditorDom).props;
    await act(async () => void storePicture(pack(phone.pickable, true)));
  });
  await press('Done');
  await answerAlert('Stay');
  await press('Back');
  await answerAlert('Stop and leave');
  await reconnect();
  expect(stored).toEqual([0]);
});

test('copying a contract shows its progress, and outlasts a cut', async () => {
  isCut = false;
  const { contract } = await sendContract([an, binh], { attachments: [phone.pickable] });
  [isCut, stored] = [true, []];
  await act(async () => router.push(`/contracts/${contract.id}`));
  await press('Copy to a new draft');
  await screen.findByText(/will go on by itself/);
  expect(screen.getByRole('progressbar', { name: /Uploading/ })).toHaveTextContent(/75%/);
  await reconnect();
  await screen.findByRole('button', { name: 'Send invites' });
  expect(stored).toEqual([0, 1]);
});
