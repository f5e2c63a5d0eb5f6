import { appStoreBilling } from '../../src/platform/native/billing/appStoreBilling';
import { googlePlayBilling } from '../../src/platform/native/billing/googlePlayBilling';
import { PlatformError } from '../../src/platform/PlatformError';
import nativeBilling, { createNativeError, createPurchase } from './support/fakeNativeBilling';

jest.mock('../../src/platform/native/specs/NativeBilling', () =>
  require('./support/fakeNativeBilling'),
);

const PUBLIC_ID = '6f1c2d0e-8a0b-4c53-9d7e-3b1f5a2c4e60';

beforeEach(() => {
  jest.resetAllMocks();
  nativeBilling.getOwnedPurchases.mockResolvedValue([]);
});

describe.each([
  ['app_store', appStoreBilling],
  ['google_play', googlePlayBilling],
])('%s', (store, billing) => {
  test('lists the offered products in catalogue order', async () => {
    const price = { displayPrice: '£4.99', price: 4.99, currencyCode: 'GBP' };
    nativeBilling.getProducts.mockResolvedValue([
      { id: 'lunula.pack10', ...price },
      { id: 'lunula.weekly', ...price },
    ]);

    expect(await billing.getProducts()).toEqual([
      { id: 'lunula.weekly', ...price },
      { id: 'lunula.pack10', ...price },
    ]);
  });

  test('attaches publicId to a purchase', async () => {
    nativeBilling.purchase.mockResolvedValue({ status: 'cancelled' });

    await billing.purchase('lunula.monthly', PUBLIC_ID);

    expect(nativeBilling.purchase).toHaveBeenCalledWith({
      productId: 'lunula.monthly',
      accountId: PUBLIC_ID,
    });
  });

  test('returns a paid purchase without completing it', async () => {
    const purchase = createPurchase('lunula.pack10');
    nativeBilling.purchase.mockResolvedValue({ status: 'purchased', purchase });

    expect(await billing.purchase('lunula.pack10', PUBLIC_ID)).toEqual({
      status: 'purchased',
      transaction: { id: purchase.id, store, productId: 'lunula.pack10', token: purchase.token },
    });
    expect(nativeBilling.completePurchase).not.toHaveBeenCalled();
  });

  test('reports a plan change as deferred when the store answers with the current plan', async () => {
    const purchase = createPurchase('lunula.yearly');
    nativeBilling.purchase.mockResolvedValue({ status: 'purchased', purchase });

    expect(await billing.purchase('lunula.weekly', PUBLIC_ID)).toMatchObject({
      status: 'deferred',
      transaction: { productId: 'lunula.yearly' },
    });
  });

  test.each(['cancelled', 'pending'])('resolves a %s purchase', async status => {
    nativeBilling.purchase.mockResolvedValue({ status });

    expect(await billing.purchase('lunula.pack10', PUBLIC_ID)).toEqual({ status });
  });

  test.each(['store_unavailable', 'purchase_not_allowed', 'already_owned'])(
    'converts the rejection %s to a PlatformError',
    async code => {
      nativeBilling.purchase.mockRejectedValue(createNativeError(code));

      const error = await billing.purchase('lunula.pack10', PUBLIC_ID).catch(reason => reason);

      expect(error).toBeInstanceOf(PlatformError);
      expect(error.code).toBe(code);
    },
  );

  test('passes any other rejection on unchanged', async () => {
    const error = createNativeError('store_error');
    nativeBilling.getProducts.mockRejectedValue(error);

    await expect(billing.getProducts()).rejects.toBe(error);
  });

  test('omits unpaid and unknown purchases from the unfinished transactions', async () => {
    nativeBilling.getUnfinishedPurchases.mockResolvedValue([
      createPurchase('lunula.pack10', { state: 'pending' }),
      createPurchase('lunula.unknown'),
      createPurchase('lunula.weekly'),
    ]);

    expect(await billing.getUnfinishedTransactions()).toMatchObject([
      { productId: 'lunula.weekly' },
    ]);
  });

  test('restores the owned purchases', async () => {
    nativeBilling.getOwnedPurchases.mockResolvedValue([
      createPurchase('lunula.monthly'),
      createPurchase('lunula.pack10'),
    ]);

    expect(await billing.restore()).toMatchObject([
      { store, productId: 'lunula.monthly' },
      { store, productId: 'lunula.pack10' },
    ]);
  });

  test('delivers a transaction that arrives as soon as observation starts', () => {
    const listener = jest.fn();
    nativeBilling.onPurchaseUpdated.mockImplementation(emit => {
      nativeBilling.observePurchases.mockImplementation(() =>
        emit(createPurchase('lunula.pack10')),
      );
    });

    billing.addTransactionListener(listener);

    expect(listener.mock.calls).toMatchObject([[{ store, productId: 'lunula.pack10' }]]);
  });

  test('removes the native subscription with the listener', () => {
    const remove = jest.fn();
    nativeBilling.onPurchaseUpdated.mockReturnValue({ remove });

    billing.addTransactionListener(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('App Store', () => {
  test('finishes a transaction by its id', async () => {
    await appStoreBilling.finishTransaction({ id: '2000000123', token: 'signed-transaction' });

    expect(nativeBilling.completePurchase).toHaveBeenCalledWith('2000000123');
  });

  test('rejects a restore that cannot reach the store', async () => {
    nativeBilling.syncPurchases.mockRejectedValue(createNativeError('store_unavailable'));

    await expect(appStoreBilling.restore()).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});

describe('Google Play', () => {
  async function getPurchaseRequest(productId, ownedPurchases) {
    nativeBilling.getOwnedPurchases.mockResolvedValue(ownedPurchases);
    nativeBilling.purchase.mockResolvedValue({ status: 'cancelled' });
    await googlePlayBilling.purchase(productId, PUBLIC_ID);
    return nativeBilling.purchase.mock.calls[0][0];
  }

  test.each([
    ['lunula.weekly', 'lunula.monthly', false],
    ['lunula.monthly', 'lunula.yearly', false],
    ['lunula.yearly', 'lunula.monthly', true],
    ['lunula.monthly', 'lunula.weekly', true],
  ])('replaces %s with %s, isDeferred=%s', async (currentId, productId, isDeferred) => {
    const current = createPurchase(currentId);

    const request = await getPurchaseRequest(productId, [createPurchase('lunula.pack10'), current]);

    expect(request.replacement).toEqual({ productId: currentId, token: current.token, isDeferred });
  });

  test('keeps the account id of the replaced subscription', async () => {
    const current = createPurchase('lunula.weekly', { accountId: 'earlier-public-id' });

    const request = await getPurchaseRequest('lunula.yearly', [current]);

    expect(request.accountId).toBe('earlier-public-id');
  });

  test.each(['lunula.weekly', 'lunula.pack10'])(
    'does not replace the weekly plan when buying %s',
    async productId => {
      const request = await getPurchaseRequest(productId, [createPurchase('lunula.weekly')]);

      expect(request.replacement).toBeUndefined();
    },
  );

  test('starts no second plan while one awaits payment', async () => {
    nativeBilling.getOwnedPurchases.mockResolvedValue([
      createPurchase('lunula.weekly', { state: 'pending' }),
    ]);

    expect(await googlePlayBilling.purchase('lunula.yearly', PUBLIC_ID)).toEqual({
      status: 'pending',
    });
    expect(nativeBilling.purchase).not.toHaveBeenCalled();
  });

  test('starts no second plan while one is suspended', async () => {
    nativeBilling.getOwnedPurchases.mockResolvedValue([
      createPurchase('lunula.weekly', { state: 'suspended' }),
    ]);

    await expect(googlePlayBilling.purchase('lunula.yearly', PUBLIC_ID)).rejects.toMatchObject({
      code: 'already_owned',
    });
    expect(nativeBilling.purchase).not.toHaveBeenCalled();
  });

  test('starts no plan when the current one cannot be read', async () => {
    nativeBilling.getOwnedPurchases.mockRejectedValue(createNativeError('store_unavailable'));

    await expect(googlePlayBilling.purchase('lunula.yearly', PUBLIC_ID)).rejects.toMatchObject({
      code: 'store_unavailable',
    });
    expect(nativeBilling.purchase).not.toHaveBeenCalled();
  });

  test('leaves a finished pack unconsumed', async () => {
    await googlePlayBilling.finishTransaction(createPurchase('lunula.pack10'));

    expect(nativeBilling.completePurchase).not.toHaveBeenCalled();
  });

  test('lists only packs as unconsumed', async () => {
    nativeBilling.getOwnedPurchases.mockResolvedValue([
      createPurchase('lunula.monthly'),
      createPurchase('lunula.pack10'),
    ]);

    expect(await googlePlayBilling.getUnconsumedPacks()).toMatchObject([
      { productId: 'lunula.pack10' },
    ]);
  });

  test('consumes a pack by its id', async () => {
    await googlePlayBilling.consumePack({ id: 'purchase-token' });

    expect(nativeBilling.completePurchase).toHaveBeenCalledWith('purchase-token');
  });
});
