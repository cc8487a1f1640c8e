import { base64 } from '@scure/base';
import { useMemo, type ReactNode } from 'react';
import { Image } from 'react-native';
import { brand, radius } from '@/theme';

interface PictureProps {
  /** JPEG. */
  bytes: Uint8Array;
  label: string;
  aspectRatio: number;
}

/** Shown from memory, so that no identity picture is left in a file. */
export function Picture({ bytes, label, aspectRatio }: PictureProps): ReactNode {
  const uri = useMemo(() => `data:image/jpeg;base64,${base64.encode(bytes)}`, [bytes]);
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      style={{ width: '100%', aspectRatio, borderRadius: radius.group, backgroundColor: brand.ink }}
    />
  );
}
