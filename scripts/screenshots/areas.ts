import type { Shots } from './shot';
import { account } from './shots/account';
import { contracts } from './shots/contracts';
import { drafting } from './shots/drafting';
import { identity } from './shots/identity';
import { proof } from './shots/proof';

export const shotsByArea: Record<string, Shots> = {
  account,
  contracts,
  drafting,
  identity,
  proof,
};
