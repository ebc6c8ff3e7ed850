// Packages that are published as untranspiled or ES modules.
const TRANSFORMED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@fortawesome',
  '@noble',
  'uuid',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/phone/nativeModules.js'],
  // rules/ is linked from outside this folder, and takes its libraries from the app's own.
  modulePaths: ['<rootDir>/node_modules'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 120_000, maxWorkers: 2 };
