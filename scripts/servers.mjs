import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { assertServerInstalled, PYTHON_PATH } from './prerequisites.cjs';

const HEALTH_POLL_INTERVAL_MS = 200;

export const VITE_CONFIG_PATH = 'dev/app/vite.config.mts';

/** Resolves to `port` if it is free, and to any free port if it is 0. Rejects otherwise. */
export async function findFreePort(port = 0) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const freePort = server.address().port;
  await once(server.close(), 'close');
  return freePort;
}

async function isHealthy(url) {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

/**
 * Starts the dev API, which creates and migrates its database. `ready` resolves to whether it
 * became healthy before it exited; the server prints the reason when it cannot start.
 */
export function spawnApi({ port, environment = {}, stdout = 'inherit' }) {
  assertServerInstalled();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(PYTHON_PATH, ['-m', 'dev.server'], {
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code ?? 0);

  async function waitUntilHealthy() {
    while (child.exitCode === null && child.signalCode === null) {
      if (await isHealthy(url)) {
        return true;
      }
      await delay(HEALTH_POLL_INTERVAL_MS);
    }
    return false;
  }

  function stopApi() {
    child.kill('SIGTERM');
    return exitCode;
  }

  return { url, ready: waitUntilHealthy(), exitCode, stopApi };
}
