import { parseXml, XmlElement, XmlText } from '@rgrove/parse-xml';

/** An element without namespace prefixes, which differ between programs and in Strict Open XML. */
export interface Tag {
  name: string;
  attrs: Record<string, string | undefined>;
  children: Tag[];
  text: string;
}

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

function toTag(element: XmlElement): Tag {
  const tag: Tag = { name: localName(element.name), attrs: {}, children: [], text: '' };
  for (const name in element.attributes) tag.attrs[localName(name)] = element.attributes[name];
  for (const node of element.children) {
    if (node instanceof XmlElement) tag.children.push(toTag(node));
    else if (node instanceof XmlText) tag.text += node.text;
  }
  return tag;
}

export function parseTags(bytes: Uint8Array): Tag {
  return toTag(parseXml(new TextDecoder().decode(bytes)).root as XmlElement);
}

export function child(tag: Tag | undefined, ...path: string[]): Tag | undefined {
  return path.reduce((parent, name) => parent?.children.find((each) => each.name === name), tag);
}

export function valueOf(tag: Tag | undefined, ...path: string[]): string | undefined {
  return child(tag, ...path)?.attrs.val;
}

/** The outermost descendants with this name, whatever wraps them. */
export function findAll(tag: Tag | undefined, name: string): Tag[] {
  return tag?.children.flatMap((each) => (each.name === name ? each : findAll(each, name))) ?? [];
}

export function indexBy(tags: Tag[], attribute: string): Map<string | undefined, Tag> {
  return new Map(tags.map((tag) => [tag.attrs[attribute] ?? '', tag]));
}

export function isOn(property: Tag | undefined): boolean {
  return !!property && !['0', 'false', 'off', 'none'].includes(property.attrs.val ?? '');
}

const twipsPer: Record<string, number> = { pt: 20, px: 15, in: 1440, cm: 567, mm: 56.7, pc: 240 };

/** A length in twentieths of a point. Strict Open XML writes lengths with a unit. */
export function twips(length = ''): number {
  return (parseFloat(length) || 0) * (twipsPer[length.slice(-2)] ?? 1);
}

export function wholeBetween(min: number, max: number, value: number): number {
  return Math.min(max, Math.max(min, Math.round(value) || 0));
}
