import type { CardSide } from '@giaplai/core/identity/capture';
import type { CardHolder } from '@giaplai/core/identity/findings';
import { html } from 'hono/html';
import QRCode from 'qrcode';
import { letterMrz } from './mrz-lettering';
import { mrzLinesOf, qrTextOf } from './specimen-codes';

interface Specimen {
  holder: CardHolder;
  /** The 2021 card has its QR code on the front, and the 2024 card on the back. */
  model: 2021 | 2024;
  /** JPEG. */
  portrait: Buffer;
}

const printed = (date: string | null): string =>
  date?.split('-').reverse().join('/') ?? 'Không thời hạn';

const text = (x: number, y: number, size: number, words: string, fill = '#16181c'): string =>
  html`<text x="${x}" y="${y}" font-size="${size}" fill="${fill}">${words}</text>`.toString();

const field = (x: number, y: number, label: string, value: string): string =>
  text(x, y, 17, label, '#41505a') + text(x, y + 32, 26, value);

/** In tenths of a millimetre. */
function side(...parts: string[]): string {
  const waves = Array.from(
    { length: 45 },
    (_, row) => `M0 ${row * 12}q107 26 214 0t214 0t214 0t214 0`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 856 540" width="1712" height="1080" font-family="sans-serif">
    <rect width="856" height="540" rx="32" fill="#d9e9df"/>
    <path d="${waves.join('')}" fill="none" stroke="#b4d0cb"/>
    ${parts.join('')}
  </svg>`;
}

/** Both sides as SVG. They follow the real cards' layout, bear no emblem and are marked as samples. */
export async function specimenCard({
  holder,
  model,
  portrait,
}: Specimen): Promise<Record<CardSide, string>> {
  const code = await QRCode.toString(qrTextOf(holder, model), {
    type: 'svg',
    margin: 2,
    width: 150,
  });
  const qrAt = (x: number, y: number): string => `<g transform="translate(${x} ${y})">${code}</g>`;
  const warning = 'THẺ MẪU – SPECIMEN';
  return {
    front: side(
      text(270, 70, 24, warning, '#b91c1c'),
      text(270, 140, 30, model === 2021 ? 'CĂN CƯỚC CÔNG DÂN' : 'CĂN CƯỚC', '#b91c1c'),
      model === 2021 ? qrAt(680, 24) : '',
      `<image x="30" y="170" width="210" height="280" href="data:image/jpeg;base64,${portrait.toString('base64')}"/>`,
      field(270, 205, 'Số / No.', holder.idNumber),
      field(270, 280, 'Họ và tên / Full name', holder.fullName.toUpperCase()),
      field(270, 355, 'Ngày sinh / Date of birth', printed(holder.birthDate)),
      field(590, 355, 'Giới tính / Sex', holder.sex === 'male' ? 'Nam' : 'Nữ'),
      field(270, 430, 'Có giá trị đến / Date of expiry', printed(holder.expiryDate)),
    ),
    back: side(
      text(48, 70, 24, warning, '#b91c1c'),
      field(48, 120, 'Ngày cấp / Date of issue', printed(holder.issueDate)),
      '<rect x="70" y="200" width="120" height="100" rx="14" fill="#c9a851"/>',
      model === 2024 ? qrAt(660, 110) : '',
      `<g transform="translate(52 388) scale(25.4)">${letterMrz(mrzLinesOf(holder))}</g>`,
    ),
  };
}
