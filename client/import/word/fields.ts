import type { Reading } from './reading';
import { child, findAll, isOn, valueOf, type Tag } from './xml';

/** Tracks where a field's hidden code ends, and gives what a form's tick box or list is set to. */
export function passFieldMark(mark: Tag, { fields }: Reading): string {
  const type = mark.attrs.fldCharType;
  if (type !== 'begin') fields.pop();
  if (type !== 'end') fields.push(type === 'begin' ? 'code' : 'result');
  const box = child(mark, 'ffData', 'checkBox');
  if (box) return isOn(child(box, 'checked') ?? child(box, 'default')) ? '☒' : '☐';
  const list = child(mark, 'ffData', 'ddList');
  const chosen = Number(valueOf(list, 'result') ?? valueOf(list, 'default') ?? 0);
  return findAll(list, 'listEntry')[chosen]?.attrs.val ?? '';
}

const withoutResult = /^\s*(AUTONUM(LGL|OUT)?|LISTNUM|SYMBOL|EQ|MACROBUTTON|GOTOBUTTON)\b/i;

/** Word works these fields out each time that it shows them, and stores no result. */
export function countComputedFields(body: Tag): number {
  return [
    ...findAll(body, 'instrText').map(({ text }) => text),
    ...findAll(body, 'fldSimple').map(({ attrs }) => attrs.instr ?? ''),
  ].filter((code) => withoutResult.test(code)).length;
}
