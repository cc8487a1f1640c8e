import type { ImageBlock } from '@giaplai/core/body/schema';
import { Node } from '@tiptap/core';

const MAX_SIDE = 2000;
/** The width of an A4 page's text in CSS pixels. */
const TEXT_WIDTH = 600;

type Size = Pick<ImageBlock['attrs'], 'width' | 'height'>;

function scaled({ width, height }: Size, factor: number): Size {
  const side = (pixels: number): number => Math.max(1, Math.round(pixels * Math.min(1, factor)));
  return { width: side(width), height: side(height) };
}

/** Drawn anew as a PNG or JPEG: upright, of a sensible size, and without a photo's location. */
export async function redrawPicture(
  file: Blob,
): Promise<Size & { mediaType: string; bytes: Uint8Array }> {
  const bitmap = await createImageBitmap(file);
  const size = scaled(bitmap, MAX_SIDE / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
  const mediaType = /jpeg|hei[cf]/.test(file.type) ? 'image/jpeg' : 'image/png';
  const drawn = await new Promise<Blob>((resolve, reject) =>
    canvas.toBlob(
      (blob) => (blob ? resolve(blob) : reject(new Error('The picture was not encoded'))),
      mediaType,
      0.85,
    ),
  );
  return {
    ...scaled(size, TEXT_WIDTH / size.width),
    mediaType,
    bytes: new Uint8Array(await drawn.arrayBuffer()),
  };
}

export interface PictureSource {
  /** Whether this contract holds the picture, which one copied from another does not. */
  has(sha256: string): boolean;
  load(sha256: string): Promise<Uint8Array>;
}

/** Named by hash and never by address, so that no text can make the editor fetch anything. */
export function pictureNode(source: PictureSource): Node {
  return Node.create({
    name: 'image',
    group: 'block',
    atom: true,
    draggable: true,
    addAttributes: () => ({
      sha256: {},
      width: {},
      height: {},
      alt: { parseHTML: (image) => image.getAttribute('alt') },
    }),
    parseHTML: () => [
      {
        tag: 'img[sha256]',
        getAttrs: (image) => source.has(image.getAttribute('sha256') ?? '') && null,
      },
    ],
    renderHTML: ({ HTMLAttributes }) => ['img', HTMLAttributes],
    addNodeView:
      () =>
      ({ node }) => {
        const { sha256, width, height, alt, textAlign } = node.attrs;
        const dom = document.createElement('figure');
        const image = dom.appendChild(new Image(width, height));
        dom.dataset.align = textAlign;
        image.alt = alt ?? '';
        source.load(sha256).then(
          (bytes) =>
            (image.src = URL.createObjectURL(new Blob([bytes as BlobPart], { type: 'image/png' }))),
          () => image.classList.add('missing'),
        );
        return { dom, destroy: () => URL.revokeObjectURL(image.src) };
      },
  });
}
