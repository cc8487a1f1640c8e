import { defineConfig } from 'vitest/config';

const project = (name: string, folders: string, ...others: string[]): object => ({
  test: {
    name,
    include: [`test/${folders}/**/*.test.ts`, ...others],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      project('unit', '{core,client,companion}'),
      project('api', 'api'),
      project('interop', 'interop'),
      project('faults', 'faults', 'test/api/stored-sets.test.ts'),
    ],
  },
});
