import type { ReturnLink } from './types';

let kept: string | null = null;

export const returnLink: ReturnLink = {
  get: () => kept,
  set(href) {
    kept = href;
  },
};
