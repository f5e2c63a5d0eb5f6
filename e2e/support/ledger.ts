import type { Page } from '@playwright/test';

import { queryDatabase } from './database';

/** Reads the page's user's rows straight from PostgreSQL. Usage is listed oldest first. */
export async function readLedger(page: Page) {
  const appUserId = await page.evaluate(() => window.lunulaPreview.getAppUserId());
  const [ledger] = await queryDatabase(
    process.env.E2E_DATABASE_NAME!,
    `SELECT
       (SELECT coalesce(sum(credits - spent_credits - refunded_credits), 0)::int
          FROM pack_grants WHERE account_id = users.account_id) AS "packCredits",
       ARRAY(SELECT status || CASE WHEN pack_grant_id IS NULL THEN ' plan' ELSE ' pack' END
               FROM usage_events WHERE user_id = users.id ORDER BY created_at) AS usage
     FROM users WHERE token_digest = sha256(uuid_send($1))`,
    [appUserId],
  );
  return ledger as { packCredits: number; usage: string[] };
}
