import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const folders = ['src', 'client', 'core', 'server', 'companion', 'dev', 'test', 'bench', 'scripts'];
const node = { regex: '^node:', message: 'This code also runs on phones and in browsers.' };
const react = { regex: '^(react|expo|@expo)([-/]|$)', message: 'Only src/ uses React and Expo.' };
const database = { regex: '^(kysely|pg)$', message: 'Only the server talks to the database.' };

/** Imports run one way: src → client → core ← server, companion. */
function layer(folder, mayImport, forbidden) {
  const others = folders.filter((other) => other !== folder && !mayImport.includes(other));
  const message = `${folder}/ may import only: ${mayImport.join(', ') || 'itself'}.`;
  const patterns = [
    { regex: `^(@giaplai/|(\\.\\./)+)(${others.join('|')})/`, message },
    ...(folder === 'src' ? [] : [{ regex: '^@/', message }]),
    ...forbidden,
  ];
  const onDemand = patterns.map((pattern) => ({
    selector: `ImportExpression[source.value=/${pattern.regex.replaceAll('/', '\\x2F')}/]`,
    message: pattern.message,
  }));
  return {
    files: [`${folder}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': ['error', ...onDemand],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    'public/document-assets',
    '.data',
    '.expo',
    'android',
    'ios',
    'screenshots',
    'test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  prettier,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['test/**', '**/*.cjs'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['src/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['src/**', 'client/**', 'core/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it.' },
      ],
    },
  },
  layer('src', ['client', 'core'], [node, database]),
  layer('client', ['core'], [node, react, database]),
  layer('core', [], [node, react, database]),
  layer('server', ['core'], [react]),
  layer('companion', ['core'], [react, database]),
  layer('examples', ['client', 'core'], [react, database]),
  {
    files: ['scripts/{build,expo,copy-document-assets}.ts', 'scripts/{build,verify}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '/(dev|test)/', message: 'A release works without dev/ and test/.' }],
        },
      ],
    },
  },
);
