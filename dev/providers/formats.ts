import { z } from 'zod';
import type { TestCertificate, TestStanding } from '../certificates/authority';

export const base64 = (bytes: Uint8Array): string => Buffer.from(bytes).toString('base64');

export const hexDigest = z
  .string()
  .regex(/^[0-9a-f]{64}$/)
  .transform((text) => Buffer.from(text, 'hex'));
export const base64Digest = z
  .base64()
  .length(44)
  .transform((text) => Buffer.from(text, 'base64'));
export const sha256Oid = z.literal('2.16.840.1.101.3.4.2.1');

/** The signer's certificate, the CA's and the root. */
export const chainOf = ({ der, chain }: TestCertificate): string[] => [der, ...chain].map(base64);

export const standingWords: Record<TestStanding, string> = {
  good: 'Đang hoạt động',
  expired: 'Chứng thư số đã hết hạn',
  revoked: 'Chứng thư số đã bị thu hồi',
  suspended: 'Chứng thư số đang tạm dừng',
  not_yet_valid: 'Chứng thư số chưa kích hoạt',
};

export const statusOf = ({ standing }: TestCertificate): string =>
  standing === 'good' ? 'valid' : standing;
