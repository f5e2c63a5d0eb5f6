import type { Repositories } from '../db/repositories';
import type { PlatformServices } from '../platform';
import type { Stores } from '../store/stores';
import type { Api } from './api/api';

/** The collaborators that every service shares. */
export interface ServiceContext {
  platform: PlatformServices;
  stores: Stores;
  repositories: Repositories;
  api: Api;
}
