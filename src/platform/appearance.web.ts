import { common } from '@/lang/common';
import { palettes } from '@/theme';
import type { AppAppearance } from './types';

export const appearance: AppAppearance = {
  apply({ language, scheme }) {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = scheme;
    page.style.backgroundColor = palettes[scheme].background;
  },
  setTitle(title) {
    document.title = `${title} · ${common.appName.vi}`;
  },
};
