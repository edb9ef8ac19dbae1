const sharedConfig = {
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  restoreMocks: true,
  transform: {'^.+\\.jsx$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native|@react-navigation|nativewind|@fortawesome/react-native-fontawesome)/)',
  ],
};

// A `.test.jsx` file renders components, with NativeWind's Android runtime. A `.test.js` file does not.
module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/setUpLogicTests.js'],
    },
    {
      ...sharedConfig,
      displayName: 'ui',
      testMatch: ['<rootDir>/test/**/*.test.jsx'],
      globalSetup: '<rootDir>/test/setup/compileAndroidStyles.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/setUpUiTests.js'],
    },
  ],
};
