import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { createFakeServices } from '../../dev/app/fakes/createFakeServices';
import { createNetworkAdapter } from '../../dev/app/fakes/createNetworkAdapter';
import { SAMPLE_PHOTOS } from '../../src/data/samples';
import { DATABASE_NAME } from '../../src/db/database';
import type { StoreTransaction } from '../../src/platform';
import { createAppRuntime } from '../../src/services/createAppRuntime';
import type { Design, DesignOptions } from '../../src/types';
import { FakeServer } from './FakeServer';
import { FakeSocket } from './FakeSocket';

export const DESIGN_OPTIONS: DesignOptions = {
  colorId: 'milky_pink',
  shape: 'almond',
  length: 'medium',
  style: 'french',
};

export interface TestDeviceOptions extends Partial<FakeServer['ledger']> {
  store?: StoreTransaction['store'];
}

const cleanupTasks: (() => void)[] = [];

/** Stops every launched app and erases the stored data. Runs after each test. */
export async function resetTestDevices(): Promise<void> {
  cleanupTasks.splice(0).forEach(cleanUp => cleanUp());
  await flushPromises();
  jest.useRealTimers();
  await createAsyncStorage(DATABASE_NAME).clear();
}

afterEach(resetTestDevices);

/** Lets all work finish that waits for no timer. Every fake resolves in microtasks. */
export function flushPromises(): Promise<void> {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A fake phone and server. Their state survives from one launch of the app to the next. */
export function createTestDevice({ store, ...ledger }: TestDeviceOptions = {}) {
  const platform = createFakeServices(store);
  const server = new FakeServer();
  Object.assign(server.ledger, ledger);
  cleanupTasks.push(() => server.clearTimers());

  axios.defaults.adapter = createNetworkAdapter(platform.scenario, config =>
    server.adapter(config),
  );
  FakeSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });

  /** Starts the stores and services without any screen. */
  async function launchApp() {
    const { startApp, stores, services } = createAppRuntime(platform);
    const killApp = startApp();
    cleanupTasks.push(killApp);
    await flushPromises();

    const getDesigns = () => stores.design.getState().designs;

    async function prepareDraft(options: Partial<DesignOptions> = {}): Promise<void> {
      await services.photos.importSample(SAMPLE_PHOTOS[0]!);
      services.draft.setOptions({ ...DESIGN_OPTIONS, ...options });
    }

    /** Starts a design on the hand sample, and returns it once no more work is ready to run. */
    async function createDesign(options?: Partial<DesignOptions>): Promise<Design> {
      await prepareDraft(options);
      const outcome = await services.generation.startDesign();
      await flushPromises();
      if (outcome.status !== 'started') {
        throw new Error(`startDesign resolved to status=${outcome.status}`);
      }
      return getDesigns().find(design => design.id === outcome.designId)!;
    }

    return { ...services, stores, killApp, getDesigns, prepareDraft, createDesign };
  }

  return { platform, server, scenario: platform.scenario, launchApp };
}
