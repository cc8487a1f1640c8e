import type { CardHolder } from '@giaplai/core/identity/findings';
import { checkDigit, nameInMrz } from '@giaplai/server/identity/card/mrz';

const dayFirst = (date: string): string => date.split('-').reverse().join('');
const shortDate = (date: string): string => date.replaceAll('-', '').slice(2);
const checked = (text: string): string => text + checkDigit(text);

export function qrTextOf(holder: CardHolder, model: 2021 | 2024): string {
  return [
    holder.idNumber,
    holder.formerNumber,
    holder.fullName,
    dayFirst(holder.birthDate),
    holder.sex === 'male' ? 'Nam' : 'Nữ',
    'Số 1 Phố Thẻ Mẫu, Phường Không Có Thật, Hà Nội',
    dayFirst(holder.issueDate),
    ...(model === 2024 ? ['', '', '', ''] : []),
  ].join('|');
}

export function mrzLinesOf(holder: CardHolder): string[] {
  const { idNumber, birthDate, sex, expiryDate, fullName } = holder;
  const numbers = `${checked(idNumber.slice(3))}${checked(`${idNumber}<<`)}`;
  const birth = checked(shortDate(birthDate));
  const expiry = checked(shortDate(expiryDate ?? '2099-12-31'));
  return [
    `IDVNM${numbers}`,
    `${birth}${sex === 'male' ? 'M' : 'F'}${expiry}VNM`.padEnd(29, '<') +
      checkDigit(numbers + birth + expiry),
    nameInMrz(fullName),
  ];
}
