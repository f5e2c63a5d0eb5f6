import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

import { createDatabase, DATABASE_NAME } from '../../../src/db/database';
import { createRepositories } from '../../../src/db/repositories';
import type { FileStorage } from '../../../src/platform';
import { createFileNames } from '../../../src/services/common/fileNames';
import type { FakeBilling } from '../fakes/FakeBilling';
import { APP_USER_ID_KEY } from '../fakes/fakeDevice';
import type { PreviewControls } from '../PreviewControls';
import { clearBrowserFiles, readBlob } from './browserFiles';
import { browserScenario } from './browserScenario';

async function readFile(files: FileStorage, fileName: string): Promise<ArrayBuffer> {
  return (await readBlob(files.getUri(fileName))).arrayBuffer();
}

async function duplicateDesigns(files: FileStorage, totalCount: number): Promise<void> {
  const repositories = createRepositories(createDatabase());
  const { designKeys } = await repositories.listRecordKeys();
  const designs = await repositories.designs.readRecords(designKeys);
  const design = designs.findLast(({ status }) => status === 'done');
  if (!design?.result) {
    throw new Error('duplicateDesigns needs one design with status=done');
  }

  const image = await readFile(files, design.result.fileName);
  const thumbnail = await readFile(files, design.result.thumbnailFileName);
  for (let index = designs.length; index < totalCount; index++) {
    const id = uuid.v4();
    const fileNames = createFileNames('design', id);
    await files.writeFile(fileNames.fileName, image);
    await files.writeFile(fileNames.thumbnailFileName, thumbnail);
    const createdAt = new Date(Date.parse(design.createdAt) - index * 3_600_000).toISOString();
    const result = { ...design.result, ...fileNames };
    await repositories.designs.writeRecord({ ...design, id, result, createdAt });
  }
}

async function sendDevRequest(method: string, path: string, body: object): Promise<void> {
  const response = await fetch(`${import.meta.env.VITE_API_URL}/dev/${path}`, {
    method,
    headers: {
      Authorization: `Bearer ${localStorage.getItem(APP_USER_ID_KEY)}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} /dev/${path} answered ${response.status}: ${await response.text()}`);
  }
}

export function createPreviewControls(billing: FakeBilling, files: FileStorage): PreviewControls {
  return {
    getAppUserId: () => localStorage.getItem(APP_USER_ID_KEY),
    setScenario: changes => browserScenario.setState(changes),
    setModelScenario: (scenario, delaySeconds) =>
      sendDevRequest('PUT', 'model-scenario', { scenario, delaySeconds }),
    setLedger: ledger => sendDevRequest('PUT', 'ledger', ledger),
    sendSubscriptionEvent: event => sendDevRequest('POST', 'subscription-events', { event }),
    approvePendingPurchases: () => billing.approvePendingPurchases(),
    listFileNames: () => files.listFileNames(),
    async deleteFiles(prefix) {
      const fileNames = (await files.listFileNames()).filter(name => name.startsWith(prefix));
      await Promise.all(fileNames.map(name => files.deleteFile(name)));
    },
    duplicateDesigns: totalCount => duplicateDesigns(files, totalCount),
    async uninstallApp() {
      localStorage.removeItem(APP_USER_ID_KEY);
      await createAsyncStorage(DATABASE_NAME).clear();
      await clearBrowserFiles();
    },
  };
}
