const reactNativeConfig = require('@react-native/eslint-config/flat');

const NATIVE_ONLY_IMPORTS = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@react-native-camera-roll/camera-roll',
    '@react-native-community/netinfo',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera',
    '**/platform/native',
  ],
  message: 'Only src/platform/native imports native-only code. Use PlatformServices.',
};

const DEV_IMPORTS = {
  group: ['**/dev/*', '**/__tests__/support/*'],
  message: 'The release must build without dev/. Tests that use the fakes belong in __tests__/.',
};

module.exports = [
  { ignores: ['android', 'ios', 'server', 'training', '**/dist', 'src/services/api/schema.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_ONLY_IMPORTS, DEV_IMPORTS] }] },
  },
  {
    files: ['index.js', 'src/platform/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['**/*.mjs'],
    languageOptions: { globals: { AbortSignal: 'readonly', Buffer: 'readonly' } },
  },
];
