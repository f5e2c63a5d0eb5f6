const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Python environments hold thousands of files that Metro would otherwise crawl and watch.
    blockList: [defaultConfig.resolver.blockList, /[/\\]\.venv[/\\].*/].flat(),
  },
};

module.exports = mergeConfig(defaultConfig, config);
