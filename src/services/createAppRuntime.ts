import { createDatabase } from '../db/database';
import { createRepositories } from '../db/repositories';
import type { PlatformServices } from '../platform';
import { createStores } from '../store/stores';
import { createApi } from './api/api';
import { createHttpClient } from './api/httpClient';
import { createSession } from './api/session';
import { createDesignService } from './designService';
import { createDraftService } from './draftService';
import { createEntitlementService } from './entitlementService';
import { createGenerationService } from './generationService';
import { createNailCheckService } from './nailCheckService';
import { createPhotoService } from './photoService';
import { createPurchaseService } from './purchaseService';
import { createRecordService } from './recordService';
import { createRefundService } from './refundService';
import { createResultService } from './resultService';
import type { ServiceContext } from './ServiceContext';
import { createSettingsService } from './settingsService';
import { createSharingService } from './sharingService';
import { createSupportService } from './supportService';
import { createSyncService } from './syncService';
import { createTransactionService } from './transactionService';

export type AppRuntime = ReturnType<typeof createAppRuntime>;
export type AppServices = AppRuntime['services'];

/** Builds the stores and services of one app process. Nothing runs until `startApp`. */
export function createAppRuntime(platform: PlatformServices) {
  const httpClient = createHttpClient(platform.config.apiUrl);
  const context: ServiceContext = {
    platform,
    stores: createStores(),
    repositories: createRepositories(createDatabase()),
    api: createApi(httpClient, createSession(httpClient, platform.secureStorage)),
  };

  const records = createRecordService(context);
  const entitlement = createEntitlementService(context);
  const settings = createSettingsService(context);
  const draft = createDraftService(context, records);
  const results = createResultService(context, records);
  const refunds = createRefundService(context, records, results, entitlement);
  const generation = createGenerationService(context, records, results, refunds, entitlement);
  const designs = createDesignService(records, refunds, generation);
  const transactions = createTransactionService(context, entitlement);
  const sync = createSyncService(context, records, refunds, transactions, entitlement);

  /** Starts loading and syncing without waiting for either. Returns the function that stops. */
  function startApp(): () => void {
    designs.loadDesigns();
    entitlement.loadCache();
    settings.loadSettings();
    return sync.startSync();
  }

  return {
    startApp,
    stores: context.stores,
    services: {
      designs,
      draft,
      entitlement,
      generation,
      photos: {
        ...createPhotoService(context, records, draft),
        ...createNailCheckService(context),
      },
      purchases: createPurchaseService(context, transactions, entitlement),
      settings,
      sharing: createSharingService(context, records),
      support: createSupportService(context),
    },
  };
}
