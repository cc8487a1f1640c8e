import { lookUpCode } from '@giaplai/core/anchors/look-up';
import { personOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { evidenceEndpoints, systemSchema, type System } from '@giaplai/core/evidence/endpoints';
import type { Device } from '../../device';
import { timeIn } from './formats';
import type { Report } from './report';

/** What a print of a data message must say of itself (Law on Electronic Transactions, article 12). */
export interface Conversion {
  system: System;
  /** Null until the contract is concluded, as nothing can be looked up before. */
  code: string | null;
  converter: string;
  at: string;
}

export async function conversionBy(
  { api, user }: Device,
  state: ContractState,
): Promise<Conversion> {
  const signed = state.anchors.find(({ eventId }) => !eventId);
  return {
    system: systemSchema.parse(await api.call(evidenceEndpoints.system, {})),
    code: signed ? lookUpCode(signed) : null,
    converter: personOf(state, user.id)?.fullName ?? user.email,
    at: new Date().toISOString(),
  };
}

/** In Vietnamese whatever the print's language, since it is the law's wording. */
export function conversionMark({
  system,
  code,
  converter,
  at,
}: Conversion): Pick<Report, 'mark' | 'footer'> {
  const reference = code ? [`Mã tra cứu: ${code.replace(/.{4}\B/g, '$& ')}`] : [];
  return {
    mark: [
      'BẢN CHUYỂN ĐỔI TỪ THÔNG ĐIỆP DỮ LIỆU',
      `Bản gốc được lưu trên hệ thống Giáp Lai (${system.url}) do ${system.operator} quản lý.`,
      ...reference,
      `Người chuyển đổi: ${converter}`,
      `Thời điểm chuyển đổi: ${timeIn('vi', at)}`,
    ],
    footer: ['Bản chuyển đổi từ thông điệp dữ liệu', ...reference].join(' · '),
  };
}
