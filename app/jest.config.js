const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that ship untranspiled code, beyond those that the preset knows.
const ALSO_TRANSFORM = ['@shopify/flash-list', 'nativewind', 'standard-navigation', 'uuid'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // With the React Compiler, as the app is built.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.tsx'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ALSO_TRANSFORM.join('|')}|`)
  ),
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/noStyles.ts',
    '^~/(.*)$': '<rootDir>/src/$1',
    '^axios$': require.resolve('axios'),
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/../node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
