import { isRefusal, Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { unzipSync } from 'fflate';
import { findAll, indexBy, parseTags, type Tag } from './xml';

const expandedMegabytes = { all: 100, xml: 30 };
/** Hundreds of pages have fewer. Parsing costs by the tag, and tiny ones fit in few bytes. */
const maxTags = 1_500_000;

/** One XML file of a Word package, with the files that it refers to. */
export interface Part {
  root: Tag | undefined;
  related(type: string): Part[];
  /** Nothing for a file outside the package, which is never fetched. */
  fileOf(relationshipId: string | undefined): Uint8Array | undefined;
}

function unlessDamaged<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw isRefusal(error) ? error : new Refusal('word_damaged');
  }
}

function allowance(megabytes: number): (bytes: number) => void {
  let left = megabytes * 2 ** 20;
  return (bytes) => {
    left -= bytes;
    if (left < 0) throw new Refusal('word_too_large', { megabytes });
  };
}

/** Adds up the sizes that the zip declares before inflating. Nothing inflates past its own. */
function unzip(bytes: Uint8Array): Map<string, Uint8Array> {
  const spend = allowance(expandedMegabytes.all);
  unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      spend(Math.max(size, originalSize));
      return false;
    },
  });
  return new Map(
    Object.entries(unzipSync(bytes)).map(([name, file]) => [resolve(name, '/'), file]),
  );
}

function tagCount(xml: Uint8Array): number {
  let count = 0;
  for (let at = xml.indexOf(0x3c); at >= 0; at = xml.indexOf(0x3c, at + 1)) count += 1;
  return count;
}

const resolve = (target: string, from: string): string =>
  new URL(target, `file://${from}`).pathname.toLowerCase();

export function openPackage(bytes: Uint8Array): Part {
  const files = unlessDamaged(() => unzip(bytes));
  const spend = allowance(expandedMegabytes.xml);
  const parse = (path: string): Tag | undefined => {
    const file = files.get(path);
    if (!file) return undefined;
    spend(file.length);
    refuseUnless(tagCount(file) <= maxTags, 'body_too_large');
    return parseTags(file);
  };
  const partAt = (path: string): Part => {
    const relationships = findAll(
      parse(path.replace(/[^/]*$/, '_rels/$&.rels')),
      'Relationship',
    ).filter(({ attrs }) => attrs.TargetMode !== 'External');
    const byId = indexBy(relationships, 'Id');
    const pathOf = (relationship: Tag): string => resolve(relationship.attrs.Target ?? '', path);
    return {
      root: parse(path),
      related: (type) =>
        relationships
          .filter(({ attrs }) => attrs.Type?.endsWith(`/${type}`))
          .map((relationship) => unlessDamaged(() => partAt(pathOf(relationship)))),
      fileOf(id) {
        const relationship = byId.get(id);
        return relationship && unlessDamaged(() => files.get(pathOf(relationship)));
      },
    };
  };
  return unlessDamaged(() => partAt('/'));
}
