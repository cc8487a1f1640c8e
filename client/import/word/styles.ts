import { child, findAll, indexBy, valueOf, type Tag } from './xml';

const maxInheritance = 20;

export interface Styles {
  defaultParagraph: string | undefined;
  /** A style and those that it is based on, nearest first. */
  lineage(id: string | undefined): Tag[];
}

export function readStyles(root: Tag | undefined): Styles {
  const styles = findAll(root, 'style');
  const byId = indexBy(styles, 'styleId');
  return {
    defaultParagraph: styles.find(
      ({ attrs }) => attrs.type === 'paragraph' && ['1', 'true'].includes(attrs.default ?? ''),
    )?.attrs.styleId,
    lineage(id) {
      const found: Tag[] = [];
      let style = byId.get(id);
      for (; style && found.length < maxInheritance; style = byId.get(valueOf(style, 'basedOn')))
        found.push(style);
      return found;
    },
  };
}

/** A property from the first of these paragraphs, runs or styles that sets it. */
export function inherited(owners: (Tag | undefined)[], ...path: string[]): Tag | undefined {
  for (const owner of owners) {
    const property = child(owner, ...path);
    if (property) return property;
  }
  return undefined;
}
