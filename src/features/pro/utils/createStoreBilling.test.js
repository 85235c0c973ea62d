import { BillingUnavailableError, RestoreCancelledError } from './billingErrors';
import { createStoreBilling } from './createStoreBilling';

const NETWORK_ERROR = new Error('simulated StoreKit network error');

let nativeModule;
let billing;

beforeEach(() => {
  nativeModule = {
    getDisplayPrice: jest.fn().mockResolvedValue('4,99 €'),
    purchase: jest.fn().mockResolvedValue('verified'),
    syncTransactions: jest.fn().mockResolvedValue('synced'),
    hasVerifiedEntitlement: jest.fn().mockResolvedValue(false),
  };
  billing = createStoreBilling(nativeModule);
});

test.each(['getPrice', 'purchase', 'restore', 'checkEntitlement'])(
  '%s rejects when the native module is absent',
  async (methodName) => {
    await expect(createStoreBilling(null)[methodName]()).rejects.toBeInstanceOf(
      BillingUnavailableError,
    );
  },
);

test('getPrice returns the store’s localized price', async () => {
  await expect(billing.getPrice()).resolves.toBe('4,99 €');
});

describe('purchase', () => {
  test('requests the Pro product', async () => {
    await billing.purchase();

    expect(nativeModule.purchase).toHaveBeenCalledWith('com.sweatgauge.app.pro');
  });

  test.each([
    ['verified', 'success'],
    ['userCancelled', 'cancelled'],
    ['pending', 'failed'],
    ['unverified', 'failed'],
    ['unknown', 'failed'],
  ])('maps the native outcome %j to %j', async (outcome, status) => {
    nativeModule.purchase.mockResolvedValue(outcome);

    await expect(billing.purchase()).resolves.toEqual({ status });
  });

  test('fails when a reachable store refuses it', async () => {
    nativeModule.purchase.mockRejectedValue(new Error('simulated purchaseNotAllowed error'));

    await expect(billing.purchase()).resolves.toEqual({ status: 'failed' });
  });

  test('rejects when the store is unreachable', async () => {
    nativeModule.getDisplayPrice.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.purchase()).rejects.toBe(NETWORK_ERROR);
  });
});

describe('checkEntitlement', () => {
  test('is true for a verified entitlement while the store is unreachable', async () => {
    nativeModule.hasVerifiedEntitlement.mockResolvedValue(true);
    nativeModule.getDisplayPrice.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.checkEntitlement()).resolves.toBe(true);
  });

  test('is false with no entitlement and a reachable store', async () => {
    await expect(billing.checkEntitlement()).resolves.toBe(false);
  });

  test('rejects with no entitlement and an unreachable store', async () => {
    nativeModule.getDisplayPrice.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.checkEntitlement()).rejects.toBe(NETWORK_ERROR);
  });

  test('does not sync transactions', async () => {
    await billing.checkEntitlement();

    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test.each([true, false])('reports found as the entitlement %p', async (found) => {
    nativeModule.hasVerifiedEntitlement.mockResolvedValue(found);

    await expect(billing.restore()).resolves.toEqual({ found });
  });

  test('rejects with the network error, not as cancelled, when the store is unreachable', async () => {
    nativeModule.getDisplayPrice.mockRejectedValue(NETWORK_ERROR);
    nativeModule.syncTransactions.mockResolvedValue('userCancelled');

    await expect(billing.restore()).rejects.toBe(NETWORK_ERROR);
  });

  test('rejects when the sync fails', async () => {
    nativeModule.syncTransactions.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.restore()).rejects.toBe(NETWORK_ERROR);
  });

  test('rejects when the user dismisses the sign-in prompt', async () => {
    nativeModule.syncTransactions.mockResolvedValue('userCancelled');

    await expect(billing.restore()).rejects.toBeInstanceOf(RestoreCancelledError);
  });
});
