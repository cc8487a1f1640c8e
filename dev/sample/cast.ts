import type { InviteeInput } from '@giaplai/core/contracts/terms';
import type { PersonSketch } from '../people';

export const sampleCourt = 'Tòa án nhân dân khu vực 1 - Hà Nội';

/** Every person and company here is invented. */
export const cast = {
  an: {
    email: 'an@giaplai.test',
    fullName: 'Nguyễn Văn An',
    about: 'a director, with a contract in every status',
  },
  binh: { email: 'binh@giaplai.test', fullName: 'Trần Thị Bình', about: 'his customer' },
  duc: { email: 'duc@giaplai.test', fullName: 'Hoàng Minh Đức', about: 'his carrier' },
  cuong: {
    email: 'cuong@giaplai.test',
    fullName: 'Lê Quốc Cường',
    verified: false,
    about: 'invited, not yet verified',
  },
  court: {
    email: 'court@giaplai.test',
    fullName: 'Phạm Thu Hà',
    role: 'court',
    courtName: sampleCourt,
    about: 'court reviewer',
  },
  desk: {
    email: 'desk@giaplai.test',
    fullName: 'Võ Minh Khoa',
    role: 'operator',
    about: 'operator',
  },
} satisfies Record<string, PersonSketch & { about: string }>;

const companies = {
  an: {
    organisation: 'Công ty TNHH Nông sản Cao Nguyên Xanh',
    taxCode: '6009990017',
    jobTitle: 'Giám đốc',
  },
  binh: {
    organisation: 'Công ty Cổ phần Rang xay Phố Cổ',
    taxCode: '0109990027',
    jobTitle: 'Tổng giám đốc',
  },
  duc: {
    organisation: 'Công ty TNHH Tiếp vận Sông Hàn',
    taxCode: '0409990035',
    jobTitle: 'Giám đốc',
  },
};

export type Signatory = keyof typeof companies | 'cuong';

export function asSigner(who: Signatory, side: string): InviteeInput {
  const { email, fullName: name } = cast[who];
  const signer: InviteeInput = { email, name, side, role: 'signer' };
  return who === 'cuong'
    ? signer
    : { ...signer, ...companies[who], authority: { basis: 'legal_representative' } };
}
