const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Metro's file watcher crashes when a directory disappears while it is being scanned, as
    // the temporary directories of the server, Vite and Playwright do.
    blockList: /[/\\](\.data|\.venv|\.vite[^/\\]*|test-results)([/\\]|$)/,
  },
});
