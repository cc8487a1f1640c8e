import type { NoteCode } from '../notes';
import type { ListCounter } from './lists';
import type { Part } from './package';
import type { Styles } from './styles';
import type { Tag } from './xml';

/** What one pass through a Word file carries along. */
export interface Reading {
  part: Part;
  styles: Styles;
  nextListItem: ListCounter;
  footnotes: Map<string | undefined, Tag>;
  endnotes: Map<string | undefined, Tag>;
  /** The hash of each picture in use. */
  pictures: Map<Uint8Array, string>;
  /** The fields that are open, each still in its hidden `code` or already in its `result`. */
  fields: ('code' | 'result')[];
  note(code: NoteCode): void;
}
