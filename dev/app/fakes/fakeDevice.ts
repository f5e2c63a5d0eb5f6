import {
  PlatformError,
  type NetworkMonitor,
  type Permissions,
  type PhotoLibrary,
  type SecureStorage,
} from '../../../src/platform';
import type { PersistentStorage } from './memoryStorage';
import type { ScenarioStore } from './scenario';

export const APP_USER_ID_KEY = 'lunula.appUserId';

export function createFakeSecureStorage(
  scenario: ScenarioStore,
  storage: PersistentStorage,
): SecureStorage {
  function assertReadable(): void {
    if (scenario.getState().keychain === 'locked') {
      throw new Error('The keychain is unavailable because scenario.keychain=locked');
    }
  }

  return {
    async readAppUserId() {
      assertReadable();
      return storage.getItem(APP_USER_ID_KEY);
    },
    async writeAppUserId(appUserId) {
      assertReadable();
      storage.setItem(APP_USER_ID_KEY, appUserId);
    },
  };
}

export function createFakePermissions(
  scenario: ScenarioStore,
  onOpenSettings: () => void,
): Permissions {
  return {
    requestCamera: async () => scenario.getState().cameraPermission,
    isLibraryBlocked: async () => scenario.getState().libraryPermission === 'blocked',
    openSettings: async () => onOpenSettings(),
  };
}

export function createFakeNetworkMonitor(scenario: ScenarioStore): NetworkMonitor {
  return {
    addListener(listener) {
      const reportState = () => listener(scenario.getState().network !== 'offline');
      reportState();
      return scenario.subscribe(reportState);
    },
  };
}

export function createFakePhotoLibrary(
  scenario: ScenarioStore,
  onSave: (uri: string) => void,
): PhotoLibrary {
  return {
    async saveImage(uri) {
      if (scenario.getState().savePermission === 'denied') {
        return 'denied';
      }
      assertStorageAvailable(scenario);
      onSave(uri);
      return 'saved';
    },
  };
}

export function assertStorageAvailable(scenario: ScenarioStore): void {
  if (scenario.getState().storage === 'full') {
    throw new PlatformError('storage_full');
  }
}
