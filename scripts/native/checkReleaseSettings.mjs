// Gradle and Xcode run this in every release build: node checkReleaseSettings.mjs android|ios
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { URL } from 'node:url';

const SIGNING_VARIABLES = [
  'LUNULA_KEYSTORE_FILE',
  'LUNULA_KEYSTORE_PASSWORD',
  'LUNULA_KEY_ALIAS',
  'LUNULA_KEY_PASSWORD',
];

function getSharedErrors({ LUNULA_API_URL: apiUrl = '', ENTRY_FILE: entryFile }) {
  const errors = [];
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    errors.push(`LUNULA_API_URL="${apiUrl}" must be an https:// URL`);
  }
  if (entryFile && entryFile !== 'index.js') {
    errors.push(`ENTRY_FILE="${entryFile}" must be unset or index.js`);
  }
  return errors;
}

function getAndroidErrors(environment) {
  const errors = SIGNING_VARIABLES.filter(name => !environment[name]).map(
    name => `${name} must be set`,
  );
  if (basename(environment.LUNULA_KEYSTORE_FILE ?? '') === 'debug.keystore') {
    errors.push('LUNULA_KEYSTORE_FILE must not be debug.keystore');
  }
  return errors;
}

function getIosErrors({ MARKETING_VERSION: marketingVersion }) {
  const packageJsonUrl = new URL('../../package.json', import.meta.url);
  const { version } = JSON.parse(readFileSync(packageJsonUrl, 'utf8'));
  return marketingVersion === version
    ? []
    : [`MARKETING_VERSION="${marketingVersion}" must equal version="${version}" in package.json`];
}

const getPlatformErrors = process.argv[2] === 'android' ? getAndroidErrors : getIosErrors;
for (const message of [...getSharedErrors(process.env), ...getPlatformErrors(process.env)]) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${message} in a release build. See docs/release.md.`);
  process.exitCode = 1;
}
