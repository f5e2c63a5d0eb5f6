import { AppState } from 'react-native';

import { FakeSocket } from '../support/FakeSocket';
import { createTestDevice, flushPromises } from '../support/testDevice';

function getPackCredits(app) {
  return app.stores.entitlement.getState().entitlement.packCredits;
}

function changeAppState(appState) {
  AppState.addEventListener.mock.lastCall[1](appState);
}

describe('the cached entitlement', () => {
  it('is shown at launch, with the designs, while the server does not answer', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 3 });
    await (await launchApp()).createDesign();
    server.adapter = () => new Promise(() => {});

    const app = await launchApp();

    expect(getPackCredits(app)).toBe(2);
    expect(app.getDesigns()).toHaveLength(1);
  });

  it('refreshes on foreground', async () => {
    const { launchApp, server } = createTestDevice();
    const app = await launchApp();
    changeAppState('background');
    server.ledger.packCredits = 10;

    changeAppState('active');
    await flushPromises();

    expect(getPackCredits(app)).toBe(10);
  });

  it('is not replaced by a response that is older than a push', async () => {
    const { launchApp, server } = createTestDevice();
    const app = await launchApp();

    const refresh = app.entitlement.refreshEntitlement();
    FakeSocket.instances[0].receive({ ...server.getEntitlement(), packCredits: 10 });
    await refresh;

    expect(getPackCredits(app)).toBe(10);
  });

  it("is not replaced by a captive portal's page", async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 3 });
    const app = await launchApp();
    server.adapter = async config => ({ status: 200, headers: {}, config, data: '<html>' });

    expect(await app.entitlement.refreshEntitlement()).toBe(false);
    expect(getPackCredits(app)).toBe(3);
  });
});

describe('the entitlement socket', () => {
  it('sends the token as its first message, not in the URL', async () => {
    const { launchApp, server } = createTestDevice();
    await launchApp();
    const [socket] = FakeSocket.instances;

    socket.onopen();

    expect(socket.url).toBe('wss://api.lunula.test/entitlement-events');
    expect(socket.sentMessages).toEqual([...server.appUserIds]);
  });

  it('reconnects with a growing delay', async () => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValueOnce(1).mockReturnValueOnce(1);
    await createTestDevice().launchApp();

    FakeSocket.instances[0].close();
    await jest.advanceTimersByTimeAsync(1000);
    FakeSocket.instances[1].close();
    await jest.advanceTimersByTimeAsync(1999);
    expect(FakeSocket.instances).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(1);

    expect(FakeSocket.instances).toHaveLength(3);
  });

  it('stays closed in the background', async () => {
    jest.useFakeTimers();
    await createTestDevice().launchApp();

    changeAppState('background');
    await jest.advanceTimersByTimeAsync(120_000);

    expect(FakeSocket.instances).toMatchObject([{ isClosed: true }]);
  });
});
