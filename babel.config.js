module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // music-metadata loads its parsers with import(), which Metro supports and Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
