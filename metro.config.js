const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Python environments and training runs hold thousands of files that Metro need not watch.
    blockList: [
      defaultConfig.resolver.blockList,
      /[/\\](\.venv[^/\\]*|training[/\\]runs)[/\\].*/,
    ].flat(),
  },
};

module.exports = mergeConfig(defaultConfig, config);
