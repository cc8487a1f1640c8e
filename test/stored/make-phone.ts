// The second half of `npm run store-set`. It runs under Jest, which stands in for the phone.
import { writeFileSync } from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { sendContract } from '../../dev/sample/steps';
import { version } from '../../package.json';
import { press, setOnline, type } from '../screens/support/app';
import { MemoryApi } from '../screens/support/memory-api';
import { phone } from '../screens/support/phone';
import { expectText } from '../screens/support/signing';
import { readContractOnPhone, unsentComment } from './phone-steps';
import { storedSet } from './sets';

const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry : filesIn(entry)));

test('store what a phone keeps of a contract and an unsent comment', async () => {
  const api = new MemoryApi();
  const [an, binh] = [await api.signUp(), await api.signUp()];
  const { contract } = await sendContract([an, binh]);
  await readContractOnPhone(api, binh, contract.id);
  await setOnline(false);
  await type('Your comment', unsentComment);
  await press('Send comment');
  await expectText(unsentComment);
  // The cache is written a moment after it changes.
  await act(() => new Promise((resolve) => setTimeout(resolve, 3000)));
  screen.unmount();

  const files = filesIn(Paths.document).map((file) => [
    file.uri.slice(Paths.document.uri.length),
    Buffer.from(file.bytesSync()).toString('base64'),
  ]);
  const kept = {
    contractId: contract.id,
    keychain: Object.fromEntries(phone.keychain),
    files: Object.fromEntries(files),
  };
  writeFileSync(storedSet(version).path('phone.json'), `${JSON.stringify(kept, null, 2)}\n`);
});
