import type { Ref } from 'react';

export interface LensHandle {
  /** The address of a temporary picture, upright and not mirrored. */
  shoot(): Promise<string | undefined>;
}

/** A live preview that covers its parent. */
export interface LensProps {
  ref: Ref<LensHandle>;
  facing: 'front' | 'back';
  onState(state: 'ready' | 'failed'): void;
}
