module.exports = {
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  transform: {'^.+\\.jsx$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native|@react-navigation|nativewind|@fortawesome/react-native-fontawesome)/)',
  ],
};
