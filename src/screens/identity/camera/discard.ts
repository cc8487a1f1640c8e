import { File } from 'expo-file-system';

export function discard(uri: string): void {
  new File(uri).delete();
}
