import type { DocumentEngine } from './types';

export const documentEngine: DocumentEngine = {
  async run(name, ...args) {
    const { tasks } = await import('./tasks');
    return Reflect.apply(tasks[name], undefined, args);
  },
};
