import { createTestDevice } from '../support/testDevice';

it('creates one user on first launch and keeps it across launches', async () => {
  const { launchApp, server, platform } = createTestDevice();

  await launchApp();
  await launchApp();

  expect([...server.appUserIds]).toEqual([await platform.secureStorage.readAppUserId()]);
});

it('creates the user on a later request when the first attempt failed', async () => {
  const { launchApp, server } = createTestDevice();
  server.errorCodesByPath.set('/users', 'internal_error');
  const app = await launchApp();
  server.errorCodesByPath.clear();

  expect(await app.entitlement.refreshEntitlement()).toBe(true);
});

describe('a keychain error', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  it('is not treated as a first launch when reading', async () => {
    const { launchApp, server, scenario } = createTestDevice();
    (await launchApp()).killApp();
    scenario.setState({ keychain: 'locked' });
    const app = await launchApp();
    scenario.setState({ keychain: 'readable' });

    expect(await app.entitlement.refreshEntitlement()).toBe(true);
    expect(server.appUserIds.size).toBe(1);
  });

  it('prevents any request as a user whose id could not be written', async () => {
    const { launchApp, server, platform } = createTestDevice();
    jest.spyOn(platform.secureStorage, 'writeAppUserId').mockRejectedValue(new Error());

    await launchApp();

    expect(server.countRequests('/entitlement')).toBe(0);
  });
});

it('replaces an unknown user once for parallel requests', async () => {
  const { launchApp, server, platform } = createTestDevice();
  const app = await launchApp();
  server.appUserIds.clear();

  const results = await Promise.all([
    app.entitlement.refreshEntitlement(),
    app.entitlement.refreshEntitlement(),
  ]);

  expect(results).toEqual([true, true]);
  expect([...server.appUserIds]).toEqual([await platform.secureStorage.readAppUserId()]);
});

it('keeps the user after any other authentication error', async () => {
  const { launchApp, server } = createTestDevice();
  const app = await launchApp();
  server.errorCodesByPath.set('/entitlement', 'missing_token');

  await app.entitlement.refreshEntitlement();

  expect(server.countRequests('/users')).toBe(1);
});
