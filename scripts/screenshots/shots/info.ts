import type { Shots } from '../shot';

export const info: Shots = {
  about: { path: '/info/about' },
  faq: {
    path: '/info/faq',
    prepare: ({ page }) => page.getByRole('button', { name: /OTP/ }).click(),
  },
  'terms-of-use': { path: '/info/terms' },
  'privacy-notice': { path: '/info/privacy' },
};
