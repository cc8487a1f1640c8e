import { bodyOf } from '@giaplai/core/body/builders';
import { isSameJson } from '@giaplai/core/crypto/canonical';
import type { StoredFile } from '../files/stored-file';
import { mergeRevisions, type Conflict, type Revisions } from '../redline/merge';
import type { Body } from './content';

interface Mergeable {
  terms: object;
  parties: { email: string }[];
  body: Body;
  attachments: StoredFile[];
}

function each<From, To>(
  { base, mine, theirs }: Revisions<From>,
  part: (whole: From) => To,
): Revisions<To> {
  return { base: part(base), mine: part(mine), theirs: part(theirs) };
}

const changed = <Value>({ base, mine, theirs }: Revisions<Value>): Value =>
  isSameJson(mine, base) ? theirs : mine;

const nameOf = ([name]: [string, unknown]): string => name;
const emailOf = ({ email }: { email: string }): string => email;

function mergeLists<Item>(lists: Revisions<Item[]>, keyOf: (item: Item) => string): Item[] {
  const keys = each(lists, (list) => list.map(keyOf));
  return [...new Set([...changed(keys), ...keys.theirs, ...keys.mine])]
    .map((key) => changed(each(lists, (list) => list.find((item) => keyOf(item) === key))))
    .filter((item) => item !== undefined);
}

/** The keys of the items that both sides changed, each in their own way. */
function clashesIn<Item>(lists: Revisions<Item[]>, keyOf: (item: Item) => string): string[] {
  return [...new Set([...lists.base, ...lists.theirs].map(keyOf))].filter((key) => {
    const item = each(lists, (list) => list.find((other) => keyOf(other) === key));
    return !isSameJson(item.theirs, item.base) && !isSameJson(changed(item), item.theirs);
  });
}

/** A PDF cannot be merged, so one that loses its place as the body is set aside. */
function mergeBodies(
  bodies: Revisions<Body>,
  newId: () => string,
): { body: Body; conflicts?: Conflict[]; setAside?: StoredFile } {
  const { base, mine, theirs } = bodies;
  if (isSameJson(mine, base) || isSameJson(theirs, base) || isSameJson(mine, theirs))
    return { body: changed(bodies) };
  if (theirs.format === 'pdf') return { body: mine, setAside: theirs.file };
  if (mine.format === 'pdf') return { body: theirs, setAside: mine.file };
  const { document, conflicts } = mergeRevisions(
    each(bodies, (body) => (body.format === 'written' ? body.document : bodyOf([]))),
    newId,
  );
  const images = mergeLists(
    { base: [], mine: mine.images, theirs: theirs.images },
    ({ sha256 }) => sha256,
  );
  return { body: { format: 'written', document, images }, conflicts };
}

export interface Merged<Content> {
  content: Content;
  conflicts: Conflict[];
  /** The names of the terms, and the addresses of the parties, where my change replaced theirs. */
  overruled: { terms: string[]; parties: string[] };
  /** A PDF that one side made the body, and that is now an attachment. */
  setAside?: StoredFile;
}

/** Joins two edits of one draft or version. Where both changed a term or a party, mine stands. */
export function mergeContent<Content extends Mergeable>(
  edits: Revisions<Content>,
  newId: () => string,
): Merged<Content> {
  const {
    body,
    conflicts = [],
    setAside,
  } = mergeBodies(
    each(edits, (edit) => edit.body),
    newId,
  );
  const terms = each(edits, (edit) => Object.entries(edit.terms));
  const parties = each(edits, (edit) => edit.parties);
  const attachments = mergeLists(
    each(edits, (edit) => edit.attachments),
    ({ sha256 }) => sha256,
  );
  const content = {
    ...edits.mine,
    terms: Object.fromEntries(mergeLists(terms, nameOf)),
    parties: mergeLists(parties, emailOf),
    body,
    attachments: setAside ? [...attachments, setAside] : attachments,
  };
  const overruled = { terms: clashesIn(terms, nameOf), parties: clashesIn(parties, emailOf) };
  return { content, conflicts, overruled, setAside };
}
