import { numberer } from '@giaplai/core/body/numbering';
import { maxLabelLength } from '@giaplai/core/body/schema';
import { isHistoryTransaction } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { staysWithinBlocks } from './clause-labels';
import { figuresIn, partsOf, runsOf, shownOn, type Line, type Run } from './number-runs';

function linesOf(doc: Node): Line[] {
  const next = numberer(doc.attrs.language);
  const lines: Line[] = [];
  doc.descendants(({ isTextblock, type, attrs: { id, numbering, label } }, position) => {
    if (!isTextblock) return true;
    const automatic = numbering ? next(numbering) : null;
    lines.push({ id, position, style: `${type.name} ${numbering}`, numbering, label, automatic });
    return false;
  });
  return lines;
}

/** The run that each line is now in. Empty when an edit brought numbers of its own, which stay. */
function membersAfter(before: Line[], after: Line[]): Map<Line, Run> {
  const fixedRuns = runsOf(before).filter(({ lines }) => lines.some(({ label }) => label));
  const runOf = new Map(fixedRuns.flatMap((run) => run.lines.map(({ id }) => [id, run] as const)));
  const known = new Map(before.map((line) => [line.id, line]));
  const isOneAdded = after.filter(({ id }) => !known.has(id)).length === 1;
  const members = new Map<Line, Run>();
  for (const [at, line] of after.entries()) {
    const [old, above] = [known.get(line.id), after[at - 1]];
    const isKept = old?.label === line.label && old.style === line.style;
    const isRestyled = !!old && old.numbering !== line.numbering && !line.label;
    const sibling = isRestyled ? siblingAbove(after.slice(0, at), line) : above;
    const run = isKept ? runOf.get(line.id) : sibling && members.get(sibling);
    const joins = !old && isOneAdded && run && above && continues(run, above, line);
    if (run && (isKept || isRestyled || joins)) members.set(line, run);
    else if (line.label && !isKept) return new Map();
  }
  return members;
}

const depths = { article: 0, clause: 1, decimal: 1, point: 2, bullet: 3 };

/** The last line with the same kind of number, unless a higher level has begun since. */
function siblingAbove(earlier: Line[], { numbering: kind }: Line): Line | undefined {
  if (!kind) return undefined;
  const found = earlier.findLast(({ numbering }) => numbering && depths[numbering] <= depths[kind]);
  return found?.numbering === kind ? found : undefined;
}

function continues(run: Run, above: Line, { label, style }: Line): boolean {
  if (!label) return style === above.style;
  const { prefix, count, suffix } = partsOf(label);
  return (
    prefix === run.prefix &&
    suffix === run.suffix &&
    run.lines.some((line) => partsOf(shownOn(line)).count === count)
  );
}

/** The label that each line of a run is due. Null where the automatic number says the same. */
function labelsDue(before: Line[], after: Line[]): [Line, string | null][] {
  const members = membersAfter(before, after);
  const counted = new Map<Run, number>();
  const shown = new Map(after.map((line) => [line.id, shownOn(line)]));
  const due: [Line, string | null][] = [];
  for (const [line, run] of members) {
    const {
      prefix,
      suffix,
      parent,
      countings: [counting],
    } = run;
    if (!counting) continue;
    const index = counted.get(run) ?? 0;
    counted.set(run, index + 1);
    const stem = parent && figuresIn(shown.get(parent.id) ?? '');
    const lead = stem ? prefix.replace(figuresIn(prefix), stem) : prefix;
    const label = lead + counting.spell(counting.start + index) + suffix;
    if (label.length > maxLabelLength || label === shownOn(line)) continue;
    shown.set(line.id, label);
    due.push([line, label === line.automatic ? null : label]);
  }
  return due;
}

/** Keeps a list that came with numbers of its own in sequence, as its items come and go. */
export function renumbering(): Plugin {
  return new Plugin({
    appendTransaction(transactions, old, { doc, tr }) {
      if (transactions.every(staysWithinBlocks) || transactions.some(isHistoryTransaction))
        return null;
      for (const [{ position }, label] of labelsDue(linesOf(old.doc), linesOf(doc)))
        tr.setNodeAttribute(position, 'label', label);
      return tr.docChanged ? tr : null;
    },
  });
}
