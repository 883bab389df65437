const { availableParallelism } = require('node:os');

// These packages are published as ES modules or with Flow types.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'immer',
  'react-freeze',
  'react-redux',
  'uuid',
];

function createProject(platform) {
  return {
    // A fixed id lets the acceptance configuration share this one's transform cache.
    id: `fanfold-${platform}`,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['**/*.test.{ts,tsx}'],
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: '<rootDir>/tests/support/jestResolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one of two cores unused.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
