import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getDatabaseUrl, queryDatabase } from './database';

/** Starts the dev API on a new database and serves a production build of the preview. */
export default async function startServers(): Promise<() => Promise<void>> {
  const { findFreePort, spawnApi, VITE_CONFIG_PATH } = await import('../../scripts/servers.mjs');
  const { build, preview } = await import('vite');

  const databaseName = `lunula_e2e_${process.pid}`;
  const outDir = await mkdtemp(path.join(tmpdir(), 'lunula-preview-'));
  const api = spawnApi({
    port: await findFreePort(),
    environment: { DATABASE_URL: getDatabaseUrl(databaseName) },
    stdout: 'ignore',
  });

  async function removeResources(): Promise<void> {
    await api.stopApi();
    await rm(outDir, { recursive: true });
    await queryDatabase('postgres', `DROP DATABASE IF EXISTS ${databaseName}`);
  }

  try {
    process.env.VITE_API_URL = api.url;
    const config = { configFile: VITE_CONFIG_PATH, logLevel: 'error', build: { outDir } } as const;
    await build(config);
    if (!(await api.ready)) {
      throw new Error(`The API exited with code=${await api.exitCode} before it was healthy`);
    }
    const port = await findFreePort();
    const previewServer = await preview({ ...config, preview: { host: '127.0.0.1', port } });
    process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${port}`;
    process.env.E2E_DATABASE_NAME = databaseName;

    return async () => {
      await previewServer.close();
      await removeResources();
    };
  } catch (error) {
    await removeResources();
    throw error;
  }
}
