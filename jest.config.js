function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      // The "react-native" export of axios is its browser build, which does not load under Jest.
      '^axios$': require.resolve('axios'),
      '\\.css$': '<rootDir>/test/setup/empty-stylesheet.ts',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/hermes.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/libraries.ts', '<rootDir>/test/setup/font-scale.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for React Native's lazy imports.
  testTimeout: 120_000,
};
