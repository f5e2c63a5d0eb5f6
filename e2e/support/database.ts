import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client } from 'pg';

/** libpq's default socket directory on Debian. Elsewhere it is /tmp. */
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** The address of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const serverUrl = process.env.DATABASE_URL ?? 'postgresql:///';
  return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

export async function queryDatabase(databaseName: string, sql: string, values: unknown[] = []) {
  // node-postgres defaults to TCP and $USER. These are the defaults of the server's driver.
  process.env.PGHOST ??= existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp';
  process.env.PGUSER ??= userInfo().username;

  const client = new Client({ connectionString: getDatabaseUrl(databaseName) });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
