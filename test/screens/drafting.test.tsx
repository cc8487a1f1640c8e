import { sendCode, verifyCode } from '@giaplai/client/accounts/sign-in';
import { replaceKeys } from '@giaplai/client/accounts/sign-up';
import { openComments, postComment } from '@giaplai/client/contracts/comments';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { bodyOf } from '@giaplai/core/body/builders';
import { plainText } from '@giaplai/core/body/plain-text';
import { Refusal } from '@giaplai/core/errors/refusal';
import { screen, waitFor } from '@testing-library/react-native';
import { Alert, Platform, Share } from 'react-native';
import { pack, unpack } from '@/documents/dom/parcel';
import { JobQueue } from '@/documents/engine/job-queue';
import { approveAll, draftContract, reviseContract, sendContract } from '../../dev/sample/steps';
import { latestVersion } from '../support/drafting-screens';
import { answerAlert, expectRoute, openApp, press, setOnline, type } from './support/app';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';
import { engineTasks } from './support/web-views';

let api, an, binh;
beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp({ fullName: 'Nguyễn Văn An' });
  binh = await api.signUp({ fullName: 'Trần Thị Bình' });
});

const price = (millions: number) => ({ document: bodyOf([`Giá là ${millions} triệu đồng.`]) });

test('a contract is written, is refused with one signer, and is sent with two', async () => {
  await openApp(api, an, '/contracts/new');
  await type('Title', 'Mua bán cà phê');
  await type('Value', '4,8 tỷ');
  await press('Write the text');
  await type('Contract text', 'Bên A bán cà phê.');
  await press('Done');
  await press('Send invites');
  expect(await screen.findByText('At least 2 signers are required')).toBeOnTheScreen();

  await press('Add party');
  await type('E-mail', binh.user.email);
  await press('Add');
  await press('Send invites');
  await answerAlert('Send');
  await screen.findByRole('heading', { name: 'Negotiating' });
  const { terms, body } = await latestVersion(binh);
  expect([terms.valueVnd, plainText(body.document)]).toEqual([4_800_000_000, 'Bên A bán cà phê.']);
});

test('a picked PDF crosses to the engine and back, after its password is asked for', async () => {
  engineTasks.importFile.mockImplementation(async (bytes, { password }) => {
    if (!password) throw new Refusal('pdf_password_needed');
    return {
      format: 'pdf',
      bytes: bytes.slice(0, 8),
      unlocked: true,
      notes: [{ code: 'pdf_unlocked', count: 1 }],
    };
  });
  phone.pickable = {
    name: 'Thuê kho.pdf',
    mediaType: 'application/pdf',
    bytes: new TextEncoder().encode('%PDF-1.7 locked'),
  };
  await openApp(api, an, '/contracts/new');
  await press('Import PDF or Word');
  await type('File password', 'secret');
  await press('Unlock');
  expect(await screen.findByText(/An unlocked copy is the body/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Thuê kho');
  await press(/PDF · /);
  expect(await screen.findByText('%PDF-1.7')).toBeOnTheScreen();
});

test('a comment on a clause waits for a connection, as approving does', async () => {
  const { contract } = await sendContract([an, binh], price(100));
  await openApp(api, binh, `/contracts/${contract.id}/negotiate`);
  await press('Giá là 100 triệu đồng.');
  await setOnline(false);
  await type('Your comment', 'Giá cao quá.');
  await press('Send comment');
  expect(await screen.findByText('Waiting to be sent')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByRole('button', { name: 'Approve this version' })).toBeDisabled();

  await setOnline(true);
  await press('Approve this version');
  await screen.findByText('You have approved. Waiting for Nguyễn Văn An.');
  await waitFor(async () =>
    expect(await openComments(an, await fetchContract(an, contract.id))).toMatchObject([
      { text: 'Giá cao quá.', clauseAnchor: 'b1' },
    ]),
  );
});

test('a version is exported to the share sheet, and revised', async () => {
  engineTasks.exportDocx.mockImplementation((document) =>
    new TextEncoder().encode(plainText(document)),
  );
  const { contract } = await sendContract([an, binh], price(100));
  await openApp(api, binh, `/contracts/${contract.id}/negotiate`);
  await press('Export version 1');
  await press(/^Word/);
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(new TextDecoder().decode(phone.shared[0].bytes)).toBe('Giá là 100 triệu đồng.');

  await press('Propose revision');
  await type('Contract text', 'Giá là 90 triệu đồng.');
  await press('Continue');
  await press('Send revision');
  await expectRoute(`/contracts/${contract.id}/negotiate`);
  expect(await screen.findByRole('button', { name: 'Giá là 90 triệu đồng.' })).toBeOnTheScreen();
});

test('a base PDF is checked once: while it is read on iOS, and on approval on Android', async () => {
  const { contract } = await sendContract([an, binh], price(100));
  engineTasks.checkBasePdf.mockClear();
  await openApp(api, binh, `/contracts/${contract.id}/negotiate`);
  await screen.findByRole('button', { name: 'Giá là 100 triệu đồng.' });
  await waitFor(() =>
    expect(engineTasks.checkBasePdf).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0),
  );
  await press('Approve this version');
  await screen.findByText(/^You have approved/);
  expect(engineTasks.checkBasePdf).toHaveBeenCalledTimes(1);
});

test('a version without a PDF to sign is refused, and may be sent again unchanged', async () => {
  const { contract } = await sendContract([{ ...an, basePdfs: undefined }, binh], price(100));
  await openApp(api, binh, `/contracts/${contract.id}/negotiate`);
  await press('Approve this version');
  expect(await screen.findByText(/Send it again as a revision/)).toBeOnTheScreen();
  await press('Propose revision');
  await press('Continue');
  await press('Send revision');
  await expectRoute(`/contracts/${contract.id}/negotiate`);
  const { versions } = await fetchContract(an, contract.id);
  expect(versions.map(({ statement }) => !!statement.basePdfSha256)).toEqual([false, true]);
});

test('the proposer is told of typed text that the signed PDF cannot print', async () => {
  const { contract } = await sendContract([an, binh], price(100));
  await openApp(api, binh, `/contracts/${contract.id}/negotiate`);
  await press('Propose revision');
  await type('Contract text', 'Giá ราคา 合同');
  await press('Continue');
  await press('Send revision');
  await waitFor(() => expect(Alert.alert.mock.lastCall[1]).toMatch(/^ราคา\n.*print as \[\?\]/s));
  expect((await fetchContract(an, contract.id)).versions).toHaveLength(1);
  await answerAlert('Send anyway');
  await expectRoute(`/contracts/${contract.id}/negotiate`);
  expect(await screen.findByRole('button', { name: 'Giá ราคา 合同' })).toBeOnTheScreen();
});

test('a comment follows its page into another PDF, or says where it was written', async () => {
  const pdfOf = (...pages: string[]) => ({
    pdf: {
      name: 'a.pdf',
      mediaType: 'application/pdf',
      bytes: new TextEncoder().encode(pages.join('\f')),
    },
  });
  let state = await sendContract([an, binh], pdfOf('Giá là 100 triệu', 'Phạt vi phạm 8%'));
  for (const clauseAnchor of ['page:1', 'page:2'])
    state = await postComment(an, state, {
      versionId: state.versions[0].id,
      clauseAnchor,
      text: 'Cao quá.',
    });
  await reviseContract(an, state, pdfOf('Trang bìa', 'Mục lục', 'Giá là 100 triệu'));
  await openApp(api, binh, `/contracts/${state.contract.id}/negotiate`);
  await press(/^Comments/, 'tab');
  expect(await screen.findByText('Page 3')).toBeOnTheScreen();
  expect(screen.getByText('Written on page 2 of version 1.')).toBeOnTheScreen();
});

test('the comparison starts from the version that the reader last approved', async () => {
  const approved = await approveAll([an], await sendContract([an, binh], price(100)));
  const { contract } = await reviseContract(
    binh,
    await reviseContract(binh, approved, price(90)),
    price(80),
  );
  await openApp(api, an, `/contracts/${contract.id}/compare`);
  expect(await screen.findByText('removed: 100')).toBeOnTheScreen();
  expect(screen.getByText('added: 80')).toBeOnTheScreen();
  await press('Compare from: Version 1');
  await press(/^Version 2/, 'radio');
  expect(await screen.findByText('removed: 90')).toBeOnTheScreen();
});

test('a link from the share sheet gives the invitee the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const email = 'lan@example.test';
  const parties = [
    { email: an.user.email, role: 'signer', side: 'A' },
    { email, role: 'signer', side: 'B' },
  ];
  const { contract } = await sendContract([an], { parties, ...price(100) });
  await openApp(api, an, `/contracts/${contract.id}/parties`);
  await press('Share an invitation link');
  await press('Share');
  const { pathname, hash } = new URL(Object.values(share.mock.lastCall[0])[0]);
  screen.unmount();

  const lan = await api.signUp({ email });
  await openApp(api, lan, pathname + hash);
  await expectRoute(`/contracts/${contract.id}`);
  expect((await latestVersion(lan)).body).toMatchObject(price(100));
});

test('when the engine’s web view restarts, its job fails and the waiting one is still done', async () => {
  const queue = new JobQueue();
  const [lost, waiting] = [1, 2].map((byte) => queue.run('pageTexts', Uint8Array.of(byte)));
  await queue.next();
  await queue.started();
  await expect(lost).rejects.toThrow('restarted');

  const { id, args } = unpack(await queue.next());
  queue.finished(pack({ id, result: args }, true));
  expect(await waiting).toEqual([Uint8Array.of(2)]);
});

test('a draft sealed under lost keys says so, and can be deleted', async () => {
  const { id } = (await draftContract([an, binh])).contract;
  const [visitor, { email }] = [{ api, crypto: api.crypto }, an.user];
  await sendCode(visitor, email);
  const locked = await verifyCode(visitor, { email, code: api.mailedCodes.get(email) });
  const renewed = await replaceKeys(visitor, locked, 'một mật khẩu khác hẳn');
  await openApp(api, renewed, `/contracts/${id}/edit`);
  await screen.findByText('This draft can no longer be opened');
  await press('Delete draft');
  await answerAlert('Delete draft');
  await expectRoute('/');
  await expect(fetchContract({ api: api.withToken(renewed.token) }, id)).rejects.toMatchObject({
    code: 'not_found',
  });
});
