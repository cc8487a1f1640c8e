import { z } from 'zod';
import { hashSchema } from '../fields';

/** SHA-256 fingerprints. A root of one list vouches for nothing in the other. */
export const trustedRootsSchema = z.object({
  signing: z.array(hashSchema),
  timestamps: z.array(hashSchema),
});
export type TrustedRoots = z.output<typeof trustedRootsSchema>;

/** The roots of the National Electronic Authentication Centre, by their files at rootca.gov.vn/crt. */
export const nationalRoots = {
  'micnrca.crt': 'ca918d635bb130bec97639e6aabf7edbc4eb1310f8058b9419f467ae0230ad8c',
  'vnrca256.p7b': 'bac8bf609ab420a8ee1780d74f4de5c7f7184959d2a7375b0a75e4c29f0908e7',
  'vnrca-g3.p7b': '7b3269e7d79aebbfae5095f45bbb7074771e690cb7df02b441062b12f7690ece',
  'vnrca-rs.p7b': '12afeba2545f6fc0f31ec130f31bf2d16184a2b5b7cebcb43cfd1ba35dd4ea46',
  'vnrca-usbtoken.p7b': '41803135f13a6359866e7e6f76dafd598d496836944a52dd1fad66b3bf2ee63b',
  'vnrca-mobilepki.p7b': 'c75535d65c0ff7480a3d6f393d56da5f7c92ddcc071f4e9166c3f8d660ef836c',
} as const;

/** For a verifier that has been given no roots of its own. */
export const nationalTrust: TrustedRoots = {
  signing: Object.values(nationalRoots),
  timestamps: [],
};
