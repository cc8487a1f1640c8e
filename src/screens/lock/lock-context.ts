import { createContext } from 'react';

interface LockSetting {
  isOn: boolean;
  turn(on: boolean): Promise<void>;
}

export const LockContext = createContext<LockSetting | null>(null);
