export interface Looks {
  skin: string;
  hair: string;
  lips: string;
  shirt: string;
  /** The rest are in hundredths of half the head's height. */
  hairline: number;
  eyeOpening: number;
  brow: number;
  mouth: number;
  beard: boolean;
}

export const specimenLooks = {
  young: {
    skin: '#f0c6a4',
    hair: '#17110f',
    lips: '#c0595c',
    shirt: '#f4f4f2',
    hairline: -58,
    eyeOpening: 9,
    brow: 3,
    mouth: 20,
    beard: false,
  },
  old: {
    skin: '#b07c54',
    hair: '#8d8a86',
    lips: '#8a5046',
    shirt: '#26364d',
    hairline: -78,
    eyeOpening: 6,
    brow: 7,
    mouth: 25,
    beard: true,
  },
} satisfies Record<string, Looks>;

export const TEXTURE_SIZE = 500;

/** The face seen from the front, as SVG. One half is drawn, and mirrored. */
export function paintFace(looks: Looks): string {
  const { skin, hair, lips, hairline, eyeOpening, brow, mouth, beard } = looks;
  const eye = `M16 0Q28 ${-eyeOpening - 2} 42 -1Q30 ${eyeOpening} 16 0`;
  const half = `
    <path d="M-1 ${hairline}C40 ${hairline} 66 -50 68 0L80 20V100H-1" fill="${skin}"/>
    <g filter="url(#soft)">
      <ellipse cx="27" cy="-3" rx="17" ry="10" fill="#5a3020" opacity=".3"/>
      <ellipse cx="40" cy="30" rx="14" ry="11" fill="#d0504a" opacity=".14"/>
      <path d="M9 0Q8 20 14 30M16 34Q28 44 30 58" stroke="#5a3020" stroke-width="3" opacity=".35" fill="none"/>
      ${beard ? `<path d="M-4 42Q20 40 34 52L72 24V104H-4" fill="#4a4642" opacity=".85"/>` : ''}
    </g>
    <path d="M13 -16Q30 -25 47 -15" stroke="#241a16" stroke-width="${brow}" stroke-linecap="round" fill="none"/>
    <g clip-path="url(#eye)">
      <path d="${eye}" fill="#eee8e2"/>
      <circle cx="28" cy="-1.5" r="5.6" fill="#3b2416"/><circle cx="28" cy="-1.5" r="2.6"/>
      <circle cx="29.5" cy="-3" r="1" fill="#fff"/>
    </g>
    <path d="M16 0Q28 ${-eyeOpening - 2} 43 -1" stroke="#1a100c" stroke-width="1.8" fill="none"/>
    <ellipse cx="7" cy="34" rx="3.8" ry="2" fill="#4a2418" opacity=".8"/>
    <path d="M-.3 52Q6 48 ${mouth} 56Q10 66 -.3 65" fill="${lips}"/>
    <path d="M-.3 57Q10 58 ${mouth} 56" stroke="#4d1f1c" stroke-width="1.3" fill="none"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TEXTURE_SIZE}" height="${TEXTURE_SIZE}" viewBox="-100 -100 200 200">
    <filter id="soft"><feGaussianBlur stdDeviation="3"/></filter>
    <clipPath id="eye"><path d="${eye}"/></clipPath>
    <rect x="-100" y="-100" width="200" height="200" fill="${hair}"/>
    ${half}<g transform="scale(-1 1)">${half}</g>
  </svg>`;
}
