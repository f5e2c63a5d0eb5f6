import { spawnSync } from 'node:child_process';

import { version } from '../../package.json';

const VALID_ENVIRONMENT = {
  LUNULA_API_URL: 'https://api.example.com',
  LUNULA_KEYSTORE_FILE: '/keys/upload.jks',
  LUNULA_KEYSTORE_PASSWORD: 'store-password',
  LUNULA_KEY_ALIAS: 'upload',
  LUNULA_KEY_PASSWORD: 'key-password',
  MARKETING_VERSION: version,
};

function runReleaseCheck(platform, overrides = {}) {
  const scriptPath = require.resolve('../../scripts/native/checkReleaseSettings.mjs');
  return spawnSync(process.execPath, [scriptPath, platform], {
    env: { ...VALID_ENVIRONMENT, ...overrides },
    encoding: 'utf8',
  });
}

test.each(['android', 'ios'])('accepts complete %s settings', platform => {
  expect(runReleaseCheck(platform)).toMatchObject({ status: 0, stderr: '' });
});

test.each([
  ['ios', 'LUNULA_API_URL', undefined],
  ['ios', 'LUNULA_API_URL', 'https:'],
  ['android', 'LUNULA_API_URL', 'http://api.example.com'],
  ['android', 'ENTRY_FILE', 'dev/phone/index.tsx'],
  ['android', 'LUNULA_KEY_PASSWORD', undefined],
  ['android', 'LUNULA_KEYSTORE_FILE', 'android/app/debug.keystore'],
  ['ios', 'MARKETING_VERSION', '0.0.1'],
])('fails the %s build for %s=%s', (platform, name, value) => {
  expect(runReleaseCheck(platform, { [name]: value })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`error: ${name}`),
  });
});
