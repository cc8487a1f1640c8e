import { createContext } from 'react';

interface LockSetting {
  isOn: boolean;
  /** The screens are under its cover. */
  isHidden: boolean;
  turn(on: boolean): Promise<void>;
}

export const LockContext = createContext<LockSetting | null>(null);
