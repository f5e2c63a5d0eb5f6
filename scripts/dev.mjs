// Starts the dev API and, unless --server-only is passed, the browser preview.
import { findFreePort, spawnApi, VITE_CONFIG_PATH } from './servers.mjs';

const DEFAULT_API_PORT = 8000;

async function startPreview(apiUrl) {
  const { createServer } = await import('vite');
  process.env.VITE_API_URL = apiUrl;
  const server = await createServer({
    configFile: VITE_CONFIG_PATH,
    logLevel: 'warn',
    server: { host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? 5173) },
  });
  return server.listen();
}

async function runServers() {
  const port = Number(process.env.PORT ?? DEFAULT_API_PORT);
  await findFreePort(port).catch(() => {
    throw new Error(`Port ${port} is unavailable. Stop what uses it, or set PORT to another port.`);
  });

  const api = spawnApi({ port });
  process.on('SIGINT', api.stopApi).on('SIGTERM', api.stopApi).on('exit', api.stopApi);
  if (await api.ready) {
    console.log(`API:     ${api.url}`);
    if (!process.argv.includes('--server-only')) {
      const preview = await startPreview(api.url);
      console.log(`Preview: ${preview.resolvedUrls.local[0]}`);
    }
  }
  return api.exitCode;
}

process.exit(
  await runServers().catch(error => {
    console.error(error.message);
    return 1;
  }),
);
