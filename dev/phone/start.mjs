// Builds and starts the app with the real adapters and FakeBilling, against `npm run dev:server`:
//   npm run dev:phone -- ios|android [options of react-native run-ios or run-android]
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

const ENTRY_FILE = 'dev/phone/index.tsx';
const API_PORT = process.env.PORT ?? '8000';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function runCommand(command, args, environment) {
  const { error, status } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  if (status !== 0) {
    exitWithError(`command=${command} failed: ${error?.message ?? `status=${status}`}`);
  }
}

/** A simulator shares this computer's loopback, and adb forwards it. An iPhone needs the LAN. */
function getApiHost(isIphone) {
  if (!isIphone) {
    return 'localhost';
  }
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? exitWithError('No LAN address found. Set LUNULA_API_URL.');
}

const [platform, ...options] = process.argv.slice(2);
if (platform !== 'ios' && platform !== 'android') {
  exitWithError(`platform=${platform} must be ios or android: npm run dev:phone -- ios`);
}

const isIphoneTarget = platform === 'ios' && options.some(option => option.startsWith('--device'));
const apiUrl = process.env.LUNULA_API_URL ?? `http://${getApiHost(isIphoneTarget)}:${API_PORT}`;
console.log(`The app will call the API at ${apiUrl}`);
runCommand(process.execPath, ['node_modules/react-native/cli.js', `run-${platform}`, ...options], {
  ENTRY_FILE,
  LUNULA_API_URL: apiUrl,
});

// After the build, since run-android may be what starts the emulator.
if (platform === 'android') {
  const { ANDROID_HOME: sdkDirectory } = process.env;
  const adb = sdkDirectory ? join(sdkDirectory, 'platform-tools', 'adb') : 'adb';
  runCommand(adb, ['reverse', `tcp:${API_PORT}`, `tcp:${API_PORT}`]);
}
