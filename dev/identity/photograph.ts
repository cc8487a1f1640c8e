import sharp from 'sharp';

export interface Shot {
  /** Clockwise, in degrees. */
  rotation?: number;
  /** Perspective: how much nearer one end of the card is, such as 0.1. */
  tilt?: number;
  /** The share of the picture's long side that the card's takes. */
  fill?: number;
  blur?: number;
  /** The middle of a reflection, as shares of the card's width and height. */
  glare?: [number, number];
  quality?: number;
  longSide?: number;
}

/** A card on a table as a phone sees it: askew, unevenly lit, grainy and compressed. */
export async function photograph(svg: string, shot: Shot = {}): Promise<Buffer> {
  const {
    rotation = 0,
    tilt = 0,
    fill = 0.86,
    blur = 0.6,
    glare,
    quality = 70,
    longSide = 1600,
  } = shot;
  const { data, info } = await sharp(Buffer.from(svg))
    .resize(Math.round(longSide * fill))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [sin, cos] = [Math.sin((rotation * Math.PI) / 180), Math.cos((rotation * Math.PI) / 180)];
  const shortSide = Math.round(longSide * 0.75);
  const [width, height] =
    Math.abs(sin) > Math.abs(cos) ? [shortSide, longSide] : [longSide, shortSide];

  const pixels = new Uint8ClampedArray(width * height * 3);
  const table = [96, 74, 58];
  let grain = 1;
  for (let at = 0; at < width * height; at++) {
    const [right, down] = [(at % width) - width / 2, Math.floor(at / width) - height / 2];
    const [along, across] = [right * cos + down * sin, down * cos - right * sin];
    const nearness = 1 + (tilt * (along + across)) / info.width;
    const [x, y] = [along / nearness + info.width / 2, across / nearness + info.height / 2];
    const texel = (Math.floor(y) * info.width + Math.floor(x)) * 4;
    const onCard = x >= 0 && x < info.width && data[texel + 3] === 255;
    const fromGlare = glare && Math.hypot(x - glare[0] * info.width, y - glare[1] * info.height);
    const shine =
      fromGlare === undefined ? 0 : 600 * Math.exp(-(((9 * fromGlare) / info.width) ** 2));
    grain = (grain * 48_271) % 2_147_483_647;
    for (let channel = 0; channel < 3; channel++) {
      const colour = (onCard ? data[texel + channel] : table[channel]) ?? 0;
      pixels[at * 3 + channel] =
        colour * (0.88 + (0.25 * right) / width) + shine + (grain % 17) - 8;
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .blur(blur)
    .jpeg({ quality })
    .toBuffer();
}
