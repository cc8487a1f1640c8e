/** Published only as ES modules or as source, which Jest cannot load untransformed. */
const untranspiled = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  '@noble',
  '@scure',
  '@panva',
  'hpke',
  'crypto-es',
  'canonicalize',
  'p-map',
  'perfect-freehand',
  'pkijs',
  'asn1js',
  'bytestreamjs',
  '@peculiar',
];

function phone(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [pattern, [, options]] = Object.entries(transform).find(
    ([, [name]]) => name === 'babel-jest',
  );
  const babel = ['babel-jest', { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  // So that a test loads only the screens that it opens.
  const lazily = ['@babel/plugin-transform-modules-commonjs', { lazy: true }];
  const onFirstUse = ['babel-jest', { ...options, plugins: [lazily] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    resolver: '<rootDir>/test/screens/support/resolver.cjs',
    transform: { 'main-part\\.ts$': onFirstUse, [pattern]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 300_000 };
