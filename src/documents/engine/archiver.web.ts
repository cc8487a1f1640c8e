import type { EvidenceTools } from '@giaplai/client/evidence/tools';
import { documentEngine } from './document-engine';

export const zip: EvidenceTools['zip'] = (members) => documentEngine.run('zip', members);

export const unzip: EvidenceTools['unzip'] = (file, limits) =>
  documentEngine.run('unzip', file, limits);
