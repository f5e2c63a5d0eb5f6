export default {
  getProducts: jest.fn(),
  purchase: jest.fn(),
  getOwnedPurchases: jest.fn(),
  getUnfinishedPurchases: jest.fn(),
  completePurchase: jest.fn(),
  syncPurchases: jest.fn(),
  openSubscriptionManagement: jest.fn(),
  observePurchases: jest.fn(),
  onPurchaseUpdated: jest.fn(),
};

export function createPurchase(productId: string, overrides = {}) {
  return {
    id: `id-${productId}`,
    productId,
    token: `token-${productId}`,
    state: 'purchased',
    ...overrides,
  };
}

export function createNativeError(code: string) {
  return Object.assign(new Error(`Native rejection with code=${code}`), { code });
}
