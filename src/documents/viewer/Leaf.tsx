import type { ImageBlock, LeafBlock } from '@giaplai/core/body/schema';
import { createContext, createElement, use, useCallback, type ReactNode } from 'react';
import { viewer } from '@/lang/viewer';
import { useWords } from '../dom/Surface';

export const ImagesContext = createContext<Record<string, Uint8Array>>({});

function Picture({ sha256, width, height, alt }: ImageBlock['attrs']): ReactNode {
  const word = useWords(viewer);
  const bytes = use(ImagesContext)[sha256];
  const show = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type: 'image/png' }));
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [bytes],
  );
  return <img ref={show} width={width} height={height} alt={alt ?? word('picture')} />;
}

/** A paragraph, heading or picture. Headings start at h2, below the screen's own title. */
export function Leaf({ block, children }: { block: LeafBlock; children: ReactNode }): ReactNode {
  if (block.type === 'image')
    return (
      <figure data-align={block.attrs.textAlign}>
        <Picture {...block.attrs} />
      </figure>
    );
  return createElement(
    block.type === 'heading' ? `h${block.attrs.level + 1}` : 'p',
    { 'data-align': block.attrs.textAlign, style: { '--indent': block.attrs.indent } },
    children,
  );
}
