import { anchorEndpoints } from '@giaplai/core/anchors/endpoints';
import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import { Refusal } from '@giaplai/core/errors/refusal';
import { evidenceEndpoints } from '@giaplai/core/evidence/endpoints';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { unzipSync } from 'fflate';
import { concludeContract, sendContract } from '../../dev/sample/steps';
import { expectRoute, openApp, press, type } from './support/app';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';
import { engineTasks } from './support/web-views';

jest.mock('expo-camera', () => require('./support/camera').expoCamera);

const bytesOf = (text) => new TextEncoder().encode(text);
const textOf = ({ bytes }) => new TextDecoder().decode(bytes);
const title = '=Cà phê <script>alert(1)</script>';
const unreachable = () => Promise.reject(new Refusal('unreachable'));

let api, an, duc;
beforeEach(async () => {
  api = new MemoryApi();
  api.on(evidenceEndpoints.system, () => ({
    url: 'https://giaplai.example.test',
    operator: 'Công ty Giáp Lai',
    contact: 'hotro@example.test',
  }));
  for (const endpoint of [
    anchorEndpoints.network,
    anchorEndpoints.lookUp,
    certificateEndpoints.trustedRoots,
  ])
    api.on(endpoint, unreachable);
  Object.assign(engineTasks, {
    assembleSignedPdf: ({ signers }) =>
      bytesOf(signers.map(({ signer }) => signer.fullName).join()),
    typesetReport: (report) => bytesOf(report.title),
  });
  an = await api.signUp({ fullName: 'Nguyễn Thị Ánh' });
  duc = await api.signUp({ fullName: 'Trần Văn Đức' });
});

async function share(choice) {
  await press(choice);
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  return phone.shared.pop();
}

test('the signed PDF and the proof go to the share sheet, and the proof’s text is escaped', async () => {
  const { contract } = await concludeContract([an, duc], { terms: { title } });
  await openApp(api, duc, `/contracts/${contract.id}`);
  await press(/Download or share/);
  expect(textOf(await share(/Signed contract/))).toBe('Nguyễn Thị Ánh,Trần Văn Đức');

  await press(/Download or share/);
  expect((await share(/Proof \(PDF\)/)).name).toMatch(/\.pdf$/);
  const [html] = phone.printed;
  expect(html).toContain('=Cà phê &lt;script&gt;alert(1)&lt;/script&gt;');
  expect(html).toMatch(
    /BẢN CHUYỂN ĐỔI.*do Công ty Giáp Lai quản lý.*Người chuyển đổi: Trần Văn Đức/,
  );
  expect(html).not.toMatch(/<script|Matches/);
});

test('a package is shared and verified, and a chain that cannot be read is not called valid', async () => {
  const { contract } = await concludeContract([an, duc]);
  await openApp(api, an, `/contracts/${contract.id}/proof`);
  await press('Download or share');
  const zip = await share(/Evidence package/);

  await act(async () => router.push('/verify'));
  phone.pickable = { name: 'hợp đồng.pdf', mediaType: 'application/pdf', bytes: bytesOf('%PDF-') };
  await press('Choose a package');
  expect(await screen.findByText(/not a Giáp Lai evidence package/)).toBeOnTheScreen();

  phone.pickable = { ...zip, mediaType: 'application/zip' };
  await press('Choose a package');
  expect(await screen.findByRole('heading', { name: 'Not fully checked' })).toBeOnTheScreen();
  for (const verdict of ['Document: Matches', 'Signatures: Matches', 'Blockchain: Could not check'])
    expect(screen.getByLabelText(verdict)).toBeOnTheScreen();
  await press('Share the result');
  expect(JSON.parse(textOf(await share(/JSON/))).verification.verdict).toBe('unchecked');
});

test('the list exports its register, and all contracts their packages', async () => {
  await sendContract([duc, an], { terms: { title } });
  await concludeContract([an, duc]);
  await openApp(api, an);
  await screen.findByText(title);
  await press('Export contracts');
  const rows = textOf(await share('Register only (CSV)'))
    .trim()
    .split('\r\n');
  expect(rows).toEqual([expect.stringMatching(/^Title,/), expect.stringContaining(`"'${title}"`)]);

  await press('All contracts', 'tab');
  const { bytes } = await share('Export packages and register');
  expect(Object.keys(unzipSync(bytes))).toEqual([
    'register.csv',
    expect.stringMatching(/Hop-dong-mua-ban-ca-phe.*\.zip$/),
  ]);
  expect(await screen.findByText('Packages exported: 1')).toBeOnTheScreen();
  expect(screen.getByText(/Contracts without a full package: 1/)).toBeOnTheScreen();
});

test('a visitor types a look-up code as it is printed, or goes on to scan it', async () => {
  const code = '0123456789abcdef'.repeat(2);
  await openApp(api, null, '/sign-in');
  await press('Verify a contract');
  await type('Look-up code', '0123');
  await press('Look up');
  expect(await screen.findByText(/has 32 characters/)).toBeOnTheScreen();
  await type('Look-up code', ' 0123 4567 89AB CDEF'.repeat(2));
  await press('Look up');
  await expectRoute(`/check/${code}`);

  await press('Close');
  await press('Scan the QR code');
  await expectRoute('/verify/scan');
});

test('a package is read under a spinner, and a failed read is told and leaves no copy', async () => {
  await openApp(api, null, '/verify');
  phone.pickable = { name: 'goi.zip', mediaType: 'application/zip', bytes: new Uint8Array(11) };
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  let fail;
  jest
    .spyOn(File.prototype, 'bytes')
    .mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  await press('Choose a package');
  expect(screen.getByText(/goi\.zip/)).toBeOnTheScreen();
  await act(async () => fail(new Error('Out of memory')));
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(new Directory(Paths.cache, 'DocumentPicker').list()).toEqual([]);
});
