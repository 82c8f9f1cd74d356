const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The server's virtual environment and stored songs would slow down file watching.
    blockList: [/[/\\]\.venv[/\\]/, /[/\\]\.data[/\\]/],
  },
});
