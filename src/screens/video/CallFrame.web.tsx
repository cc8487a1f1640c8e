import type { ReactNode } from 'react';

export function CallFrame({ url, title }: { url: string; title: string }): ReactNode {
  return (
    <iframe
      src={url}
      title={title}
      allow="camera; microphone; autoplay"
      style={{ flex: 1, border: 0 }}
    />
  );
}
