import type { PlainFile } from '@giaplai/client/files/stored-file';
import type { BodyDocument } from '@giaplai/core/body/schema';
import type { Parcel } from '../dom/parcel';

export interface EditorStart {
  document: BodyDocument;
  /** The hashes of the pictures that the contract holds. */
  pictures: string[];
  /** Blocks to draw attention to. */
  flags: [id: string, caption: string][];
}

export type EditorNotice = 'picturesDropped' | 'pictureUnreadable' | 'legacyFont' | 'changeUndone';

/** What the editor asks of the app. */
export interface EditorHost {
  onChange(document: BodyDocument): void;
  onNotice(notice: EditorNotice): void;
  loadPicture(sha256: string): Promise<Parcel<Uint8Array>>;
  /** Given where the page cannot open a file chooser itself. */
  pickPicture?(): Promise<Parcel<PlainFile | null>>;
  /** Gives its hash, or nothing if it could not be stored. */
  storePicture(picture: Parcel<PlainFile>): Promise<string | undefined>;
}
