import sharp from 'sharp';
import { paintFace, TEXTURE_SIZE, type Looks } from './specimen-looks';

/** In degrees: to the person's own left, and upwards. */
interface Turn {
  yaw: number;
  pitch: number;
}

const WIDTH = 480;
const HEIGHT = 640;
const SCALE = 190;
const STEPS = 900;

const bump = (x: number, y: number, width: number, height: number): number =>
  Math.exp(-((x / width) ** 2) - (y / height) ** 2);

/** Nose, lips, chin and eye sockets, as heights above an egg. */
function relief(x: number, y: number): number {
  return (
    0.2 * bump(x, y - 0.27, 0.11, y < 0.27 ? 0.24 : 0.08) +
    0.08 * bump(x, y - 0.56, 0.24, 0.12) +
    0.2 * bump(x, y - 0.86, 0.3, 0.2) -
    0.06 * bump(Math.abs(x) - 0.28, y + 0.02, 0.16, 0.1)
  );
}

/** A head in three dimensions, so that turning it moves the nose against the cheeks. */
function renderHead(texture: Buffer, { yaw, pitch }: Turn): Buffer {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 4);
  const depths = new Float32Array(WIDTH * HEIGHT).fill(-Infinity);
  const [sinYaw, cosYaw] = [Math.sin((yaw * Math.PI) / 180), Math.cos((yaw * Math.PI) / 180)];
  const [sinUp, cosUp] = [Math.sin((pitch * Math.PI) / 180), Math.cos((pitch * Math.PI) / 180)];
  const toTexel = (value: number): number => Math.round(((value + 1) / 2) * (TEXTURE_SIZE - 1));

  for (let ring = 0; ring <= STEPS; ring++) {
    const y = -Math.cos((ring / STEPS) * Math.PI);
    const girth = (1 - Math.abs(y) ** 2.5) ** 0.45 * (y > 0 ? 1 - 0.16 * y * y : 1);
    for (let step = -STEPS / 2; step <= STEPS / 2; step++) {
      const around = (step / STEPS) * Math.PI * 1.4;
      const facing = Math.max(0, Math.cos(around));
      const x = 0.72 * girth * Math.sin(around);
      const height = relief(x, y);
      const z = 0.72 * girth * Math.cos(around) + height * facing;

      const turnedZ = z * cosYaw - x * sinYaw;
      const depth = turnedZ * cosUp + y * sinUp;
      const column = Math.round(WIDTH / 2 + SCALE * (x * cosYaw + z * sinYaw));
      const at = Math.round(HEIGHT * 0.44 + SCALE * (y * cosUp - turnedZ * sinUp)) * WIDTH + column;
      if (depth <= (depths[at] ?? Infinity)) continue;
      depths[at] = depth;

      const slope = (relief(x + 0.004, y + 0.008) - height) * facing;
      const light = 0.66 + 0.42 * Math.max(0, depth) + 14 * slope;
      const texel = (toTexel(y) * TEXTURE_SIZE + toTexel(x)) * 3;
      // Behind the ears there is only hair, which is the colour of the texture's corner.
      const source = facing > 0 ? texel : 0;
      for (let channel = 0; channel < 3; channel++) {
        pixels[at * 4 + channel] = Math.min(255, (texture[source + channel] ?? 0) * light);
      }
      pixels[at * 4 + 3] = 255;
    }
  }
  return pixels;
}

/** A JPEG of the head and shoulders of someone who does not exist, not mirrored. */
export async function specimenFace(looks: Looks, turn: Turn): Promise<Buffer> {
  const texture = await sharp(Buffer.from(paintFace(looks)))
    .removeAlpha()
    .raw()
    .toBuffer();
  const shoulders = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="#d5dde6"/>
    <rect x="170" y="400" width="140" height="170" fill="${looks.skin}"/>
    <rect x="170" y="400" width="140" height="170" opacity=".3"/>
    <path d="M0 640C10 540 110 540 170 505Q240 590 310 505C370 540 470 540 480 640" fill="${looks.shirt}"/>
  </svg>`;
  const raw = { width: WIDTH, height: HEIGHT, channels: 4 } as const;
  return sharp(Buffer.from(shoulders))
    .composite([{ input: renderHead(texture, turn), raw }])
    .jpeg({ quality: 80 })
    .toBuffer();
}
