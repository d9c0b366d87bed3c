function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // A file's first render includes Babel's transformation of the modules that load lazily.
  testTimeout: 180_000,
};
