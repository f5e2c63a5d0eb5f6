import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { DATABASE_NAME } from '../../src/db/database';
import { SYNC_RETRY_INTERVAL_MS } from '../../src/services/syncService';
import { createTestDevice, flushPromises } from '../support/testDevice';

/** Creates a design that the server charged for, but whose image never arrived. */
async function createDesignWithLostResponse() {
  const device = createTestDevice({ packCredits: 1 });
  const app = await device.launchApp();
  device.scenario.setState({ network: 'lost_response' });
  return { ...device, app, design: await app.createDesign() };
}

/** Creates a design whose credit is still reserved, cancelled while offline. */
async function cancelDesignOffline() {
  const device = createTestDevice({ packCredits: 1 });
  device.server.model = 'slow';
  const app = await device.launchApp();
  const design = await app.createDesign();
  device.scenario.setState({ network: 'offline' });
  await app.generation.cancelDesign(design.id);
  device.server.model = 'succeed';
  return { ...device, app, design };
}

describe('a credit that is still reserved', () => {
  it('is refunded at the next launch after a kill', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 1 });
    server.model = 'slow';
    const killedApp = await launchApp();
    await killedApp.createDesign();
    killedApp.killApp();

    const app = await launchApp();

    expect(app.getDesigns()).toMatchObject([{ errorCode: 'interrupted', isRefundPending: false }]);
    expect(server.ledger.packCredits).toBe(1);
  });

  it('is marked as pending while the app is offline', async () => {
    const { app } = await cancelDesignOffline();

    expect(app.getDesigns()).toMatchObject([{ errorCode: 'cancelled', isRefundPending: true }]);
  });

  it('is refunded on reconnect', async () => {
    const { app, scenario, server } = await cancelDesignOffline();

    scenario.setState({ network: 'online' });
    await flushPromises();

    expect(app.getDesigns()).toMatchObject([{ isRefundPending: false }]);
    expect(server.ledger.packCredits).toBe(1);
  });

  it('is refunded before another design is refused for a balance of 0', async () => {
    const { app, scenario, server } = await cancelDesignOffline();
    server.errorCodesByPath.set(`/designs/${app.getDesigns()[0].id}/refund`, 'internal_error');
    scenario.setState({ network: 'online' });
    await flushPromises();
    server.errorCodesByPath.clear();

    expect((await app.createDesign({ shape: 'oval' })).status).toBe('done');
  });

  it('blocks deleting its design until the server answers', async () => {
    const { app, design } = await cancelDesignOffline();

    expect(await app.designs.deleteDesign(design.id)).toBe('unreachable');
    expect(app.getDesigns()).toHaveLength(1);
  });
});

describe('a paid design whose image never arrived', () => {
  it('is not reported as refunded', async () => {
    const { design } = await createDesignWithLostResponse();

    expect(design).toMatchObject({ status: 'failed', errorCode: 'network', isRefundPending: true });
  });

  it('is fetched at no charge at the next launch', async () => {
    const { app, launchApp, scenario, server } = await createDesignWithLostResponse();
    app.killApp();
    scenario.setState({ network: 'online' });

    expect((await launchApp()).getDesigns()).toMatchObject([{ status: 'done' }]);
    expect(server.ledger.packCredits).toBe(0);
  });

  it('is fetched by the periodic retry once the server is back', async () => {
    jest.useFakeTimers();
    const { app, scenario } = await createDesignWithLostResponse();
    scenario.setState({ network: 'online' });

    await jest.advanceTimersByTimeAsync(SYNC_RETRY_INTERVAL_MS);

    expect(app.getDesigns()).toMatchObject([{ status: 'done' }]);
  });

  it('is fetched by a retry at zero balance', async () => {
    const { app, scenario, design } = await createDesignWithLostResponse();
    scenario.setState({ network: 'online' });

    const outcome = await app.generation.retryDesign(design.id);

    expect(outcome).toEqual({ status: 'existing', designId: design.id });
  });

  it('is fetched and kept when the user deletes it', async () => {
    const { app, scenario, design } = await createDesignWithLostResponse();
    scenario.setState({ network: 'online' });

    expect(await app.designs.deleteDesign(design.id)).toBe('recovered');
    expect(app.getDesigns()).toMatchObject([{ status: 'done' }]);
  });

  it('is not deleted while the server is too busy to render it', async () => {
    const { app, scenario, server, design } = await createDesignWithLostResponse();
    server.model = 'server_busy';
    scenario.setState({ network: 'online' });

    expect(await app.designs.deleteDesign(design.id)).toBe('unreachable');
    expect(app.getDesigns()).toHaveLength(1);
  });

  it('can be deleted when the server will never render it', async () => {
    const { app, scenario, server, design } = await createDesignWithLostResponse();
    server.model = 'design_conflict';
    scenario.setState({ network: 'online' });

    expect(await app.designs.deleteDesign(design.id)).toBe('deleted');
  });

  it('is not uploaded periodically when the server will never render it', async () => {
    jest.useFakeTimers();
    const { scenario, server } = await createDesignWithLostResponse();
    server.model = 'design_conflict';
    scenario.setState({ network: 'online' });
    await jest.advanceTimersByTimeAsync(SYNC_RETRY_INTERVAL_MS);
    const uploadCount = server.countRequests('/designs/generate');

    await jest.advanceTimersByTimeAsync(SYNC_RETRY_INTERVAL_MS);

    expect(server.countRequests('/designs/generate')).toBe(uploadCount);
  });
});

describe('a full disk', () => {
  it('stops a design before any credit is reserved when its record cannot be written', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 1 });
    const app = await launchApp();
    await app.prepareDraft();
    await flushPromises();
    jest.spyOn(createAsyncStorage(DATABASE_NAME), 'setItem').mockRejectedValueOnce(new Error());

    expect(await app.generation.startDesign()).toEqual({ status: 'storage_full' });
    expect(server.countRequests('/designs/reserve')).toBe(0);
  });

  it('does not upload the photo again until the user retries', async () => {
    jest.useFakeTimers();
    const { launchApp, server, scenario } = createTestDevice({ packCredits: 1 });
    const app = await launchApp();
    await app.prepareDraft();
    scenario.setState({ storage: 'full' });
    await app.createDesign();
    const uploadCount = server.countRequests('/designs/generate');

    await jest.advanceTimersByTimeAsync(SYNC_RETRY_INTERVAL_MS);

    expect(server.countRequests('/designs/generate')).toBe(uploadCount);
  });

  it('delays a paid image until there is space, at no further charge', async () => {
    const { launchApp, server, scenario } = createTestDevice({ packCredits: 2 });
    const app = await launchApp();
    await app.prepareDraft();
    scenario.setState({ storage: 'full' });
    const design = await app.createDesign();
    expect(design).toMatchObject({ errorCode: 'storage_full', isRefundPending: true });
    expect(await app.generation.retryDesign(design.id)).toEqual({ status: 'storage_full' });

    scenario.setState({ storage: 'available' });
    await app.generation.retryDesign(design.id);

    expect(app.getDesigns()).toMatchObject([{ status: 'done' }]);
    expect(server.ledger.packCredits).toBe(1);
  });
});

it('renders a done design again at zero balance when its file is missing', async () => {
  const { launchApp, platform } = createTestDevice({ packCredits: 1 });
  const app = await launchApp();
  const design = await app.createDesign();
  await platform.files.deleteFile(design.result.fileName);

  await app.generation.retryDesign(design.id);
  await flushPromises();

  expect(await platform.files.hasFile(design.result.fileName)).toBe(true);
});
