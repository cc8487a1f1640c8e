import { Refusal } from '@giaplai/core/errors/refusal';
import type { DocumentEngine } from './types';

export const documentEngine: DocumentEngine = {
  async run(name, ...args) {
    const { tasks } = await import('./tasks').catch(() =>
      Promise.reject(new Refusal('unreachable')),
    );
    return Reflect.apply(tasks[name], undefined, args);
  },
};
