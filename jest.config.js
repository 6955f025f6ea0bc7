const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@noble',
  '@scure',
  'qr/',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
