import { File, Paths } from 'expo-file-system';
import { readContractOnPhone, unsentComment } from '../stored/phone-steps';
import { storedSets } from '../stored/sets';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';
import { expectText } from './support/signing';

test.each(storedSets())('what version $version left on a phone opens offline', async (set) => {
  const { contractId, keychain, files } = set.json('phone.json');
  for (const [name, secret] of Object.entries(keychain)) phone.keychain.set(name, secret);
  for (const [path, content] of Object.entries(files)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(new Uint8Array(Buffer.from(content, 'base64')));
  }
  phone.online = false;

  await readContractOnPhone(new MemoryApi(), null, contractId);
  await expectText(unsentComment);
});
