module.exports = {
  // `nativewind/babel` includes the worklets plugin that Reanimated requires.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
};
