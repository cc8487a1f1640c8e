import type { Shot, Shots } from './shot';
import { account } from './shots/account';
import { certificates } from './shots/certificates';
import { contracts } from './shots/contracts';
import { drafting } from './shots/drafting';
import { evidence } from './shots/evidence';
import { identity } from './shots/identity';
import { info } from './shots/info';
import { organisation } from './shots/organisation';
import { proof } from './shots/proof';

export const shotsByArea: Record<string, Shots> = {
  account,
  certificates,
  contracts,
  drafting,
  evidence,
  identity,
  info,
  organisation,
  proof,
};

export const allShots: { name: string; shot: Shot }[] = Object.entries(shotsByArea).flatMap(
  ([area, shots]) =>
    Object.entries(shots).map(([name, shot]) => ({ name: `${area}/${name}`, shot })),
);
