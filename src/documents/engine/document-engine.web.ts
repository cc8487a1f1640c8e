import { orUnreachable } from '../dom/load-asset';
import type { DocumentEngine } from './types';
import { typesettingInWorker } from './typesetting-in-worker';

export const documentEngine: DocumentEngine = {
  async run(name, ...args) {
    const { tasksWith } = await orUnreachable(import('./tasks'));
    return Reflect.apply(tasksWith(typesettingInWorker)[name], undefined, args);
  },
};
