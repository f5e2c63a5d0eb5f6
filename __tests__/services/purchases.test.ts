import { SYNC_RETRY_INTERVAL_MS } from '../../src/services/syncService';
import { createTestDevice, flushPromises } from '../support/testDevice';

const PACK = 'lunula.pack10';

/** Pays for a pack while `POST /purchases` fails, then lets the route work again. */
async function buyUnrecordedPack() {
  const device = createTestDevice();
  const app = await device.launchApp();
  device.server.errorCodesByPath.set('/purchases', 'store_unavailable');
  const outcome = await app.purchases.purchaseProduct(PACK);
  device.server.errorCodesByPath.clear();
  return { ...device, app, outcome };
}

describe('loading products', () => {
  it('lists the plans, then the pack', async () => {
    const { launchApp, platform } = createTestDevice();
    const products = await platform.billing.getProducts();
    jest.spyOn(platform.billing, 'getProducts').mockResolvedValue([...products].reverse());
    const app = await launchApp();

    await app.purchases.loadProducts();

    expect(app.stores.purchase.getState()).toMatchObject({ products, productsStatus: 'loaded' });
  });

  it('fails when the store is unavailable', async () => {
    const { launchApp, scenario } = createTestDevice();
    scenario.setState({ purchase: 'store_unavailable' });
    const app = await launchApp();

    await app.purchases.loadProducts();

    expect(app.stores.purchase.getState().productsStatus).toBe('failed');
  });
});

describe('a purchase', () => {
  it('updates the balance and finishes the transaction', async () => {
    const { launchApp, platform } = createTestDevice();
    const app = await launchApp();

    expect(await app.purchases.purchaseProduct(PACK)).toBe('purchased');
    expect(app.stores.entitlement.getState().entitlement.packCredits).toBe(10);
    expect(await platform.billing.getUnfinishedTransactions()).toEqual([]);
  });

  it('gives the store the public id, not the bearer token', async () => {
    const { launchApp, platform, server } = createTestDevice();
    const purchase = jest.spyOn(platform.billing, 'purchase');

    await (await launchApp()).purchases.purchaseProduct('lunula.monthly');

    expect(purchase).toHaveBeenCalledWith('lunula.monthly', server.getEntitlement().publicId);
  });

  it.each([
    [{ purchase: 'cancel' }, 'cancelled'],
    [{ purchase: 'fail' }, 'failed'],
    [{ purchase: 'not_allowed' }, 'not_allowed'],
    [{ network: 'offline' }, 'offline'],
    [{ network: 'server_down' }, 'unreachable'],
  ])('takes no payment under %j', async (changes, expectedOutcome) => {
    const { launchApp, scenario, platform } = createTestDevice();
    const app = await launchApp();
    scenario.setState(changes);

    expect(await app.purchases.purchaseProduct(PACK)).toBe(expectedOutcome);
    expect(await platform.billing.getUnfinishedTransactions()).toEqual([]);
  });

  it('does not start without a user', async () => {
    const { launchApp, server } = createTestDevice();
    server.errorCodesByPath.set('/users', 'internal_error');

    expect(await (await launchApp()).purchases.purchaseProduct(PACK)).toBe('unreachable');
  });

  it('ignores a second tap', async () => {
    const { purchases } = await createTestDevice().launchApp();

    const outcomes = await Promise.all([PACK, PACK].map(purchases.purchaseProduct));

    expect(outcomes).toEqual(['purchased', 'ignored']);
  });

  it('is granted when the store approves it later', async () => {
    const { launchApp, scenario, platform, server } = createTestDevice();
    scenario.setState({ purchase: 'pending' });
    const app = await launchApp();
    expect(await app.purchases.purchaseProduct(PACK)).toBe('pending');
    expect(app.stores.purchase.getState().pendingProductIds).toEqual([PACK]);

    platform.billing.approvePendingPurchases();
    await flushPromises();

    expect(server.ledger.packCredits).toBe(10);
    expect(app.stores.purchase.getState().pendingProductIds).toEqual([]);
  });

  it('stays unfinished when the server rejects its receipt', async () => {
    const { launchApp, server, platform } = createTestDevice();
    server.errorCodesByPath.set('/purchases', 'invalid_receipt');

    expect(await (await launchApp()).purchases.purchaseProduct(PACK)).toBe('rejected');
    expect(await platform.billing.getUnfinishedTransactions()).toHaveLength(1);
  });
});

describe('a paid purchase that the server has not recorded', () => {
  it('is reported and stays unfinished', async () => {
    const { app, outcome, platform } = await buyUnrecordedPack();

    expect(outcome).toBe('unrecorded');
    expect(app.stores.purchase.getState().hasUnrecordedPurchase).toBe(true);
    expect(await platform.billing.getUnfinishedTransactions()).toHaveLength(1);
  });

  it('is posted at the next launch', async () => {
    const { app, launchApp, server } = await buyUnrecordedPack();
    app.killApp();

    await launchApp();

    expect(server.ledger.packCredits).toBe(10);
  });

  it('is posted on reconnect', async () => {
    const { scenario, server } = await buyUnrecordedPack();

    scenario.setState({ network: 'offline' });
    scenario.setState({ network: 'online' });
    await flushPromises();

    expect(server.ledger.packCredits).toBe(10);
  });

  it('is posted by the periodic retry', async () => {
    jest.useFakeTimers();
    const { app, server } = await buyUnrecordedPack();

    await jest.advanceTimersByTimeAsync(SYNC_RETRY_INTERVAL_MS);

    expect(server.ledger.packCredits).toBe(10);
    expect(app.stores.purchase.getState().hasUnrecordedPurchase).toBe(false);
  });
});

describe('a pack on Google Play', () => {
  it('stays restorable until the next one is bought', async () => {
    const { launchApp, platform, server } = createTestDevice({ store: 'google_play' });
    const app = await launchApp();
    await app.purchases.purchaseProduct(PACK);
    const [firstPack] = await platform.billing.restore();

    expect(await app.purchases.purchaseProduct(PACK)).toBe('purchased');
    expect(firstPack.productId).toBe(PACK);
    expect(await platform.billing.restore()).not.toContainEqual(firstPack);
    expect(server.ledger.packCredits).toBe(20);
  });

  it('is not consumed while the server cannot link it to this user', async () => {
    const { launchApp, platform, server } = createTestDevice({ store: 'google_play' });
    const app = await launchApp();
    await app.purchases.purchaseProduct(PACK);
    const packs = await platform.billing.getUnconsumedPacks();
    server.errorCodesByPath.set('/purchases', 'store_unavailable');

    expect(await app.purchases.purchaseProduct(PACK)).toBe('unreachable');
    expect(await platform.billing.getUnconsumedPacks()).toEqual(packs);
  });
});

describe('restoring purchases', () => {
  it('reports when the store account owns nothing', async () => {
    const app = await createTestDevice().launchApp();

    expect(await app.purchases.restorePurchases()).toBe('nothing');
  });

  it('posts every receipt that the store account owns', async () => {
    const { launchApp, platform, server } = createTestDevice();
    const app = await launchApp();
    await platform.billing.purchase('lunula.weekly');
    await platform.billing.purchase(PACK);

    expect(await app.purchases.restorePurchases()).toBe('restored');
    expect(server.ledger).toMatchObject({ plan: 'weekly', packCredits: 10 });
  });

  it('fails when the server cannot check the receipts', async () => {
    const { app, server } = await buyUnrecordedPack();
    server.errorCodesByPath.set('/purchases', 'store_unavailable');

    expect(await app.purchases.restorePurchases()).toBe('failed');
  });
});
