import type { Inline } from '@giaplai/core/body/inline';
import { wordsOf } from './words';

/** No body's text can hold it. */
const footnoteSign = '\0';

interface Run {
  node: Inline;
  end: number;
}

/** A block's content as one string, with a position in it that only moves forward. */
export class Cursor {
  text = '';
  at = 0;
  private readonly runs: Run[] = [];
  private readonly footnotes: Record<number, string> = {};
  private passed = 0;

  constructor(content: Inline[]) {
    for (const node of content) {
      if (node.type === 'footnote') this.footnotes[this.text.length] = node.attrs.text;
      this.text +=
        node.type === 'text' ? node.text : node.type === 'footnote' ? footnoteSign : '\n';
      this.runs.push({ node, end: this.text.length });
    }
  }

  /** The node at the position, which must be before the end. */
  run(): Run {
    while ((this.runs[this.passed] as Run).end <= this.at) this.passed += 1;
    return this.runs[this.passed] as Run;
  }

  /** The words that remain when so many characters are left off each end. */
  wordsWithin(head: number, tail: number): { keys: string[]; starts: number[]; ends: number[] } {
    const [starts, ends]: [number[], number[]] = [[], []];
    const keys = wordsOf(this.text.slice(head, this.text.length - tail)).map((word) => {
      const start = this.text.indexOf(word, ends.at(-1) ?? head);
      starts.push(start);
      ends.push(start + word.length);
      return word === footnoteSign ? word + this.footnotes[start] : word;
    });
    return { keys, starts, ends };
  }
}
