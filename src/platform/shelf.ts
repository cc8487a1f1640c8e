import { Directory, File, Paths } from 'expo-file-system';
import type { Shelf } from './types';

/** Files, because Android's AsyncStorage cannot read back a value over 2 MB. */
export function openShelf(shelf: string): Shelf {
  const folder = new Directory(Paths.document, 'sealed', shelf);
  return {
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    async write(name, bytes) {
      folder.create({ intermediates: true, idempotent: true });
      // Written aside first, so that a crash cannot leave half a file under the real name.
      const draft = new File(folder, `${name}.new`);
      draft.write(bytes);
      draft.moveSync(new File(folder, name), { overwrite: true });
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
    async clear() {
      if (folder.exists) folder.delete();
    },
  };
}
