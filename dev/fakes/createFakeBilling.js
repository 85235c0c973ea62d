import { BillingUnavailableError } from '@/features/pro/utils/billingErrors';

import { createMemoryStorage } from './createMemoryStorage';

const PURCHASE_FLAG_KEY = 'fakeBillingPurchase';
const PURCHASE_STATUSES = { succeed: 'success', cancel: 'cancelled', fail: 'failed' };

/**
 * Returns a stand-in for Billing. Its `outcome` and `latencyMs` can be reassigned between calls.
 *
 * `outcome` is one of:
 * - 'succeed', 'cancel' or 'fail': the status of a purchase;
 * - 'timeout': the price loads, and no other call settles;
 * - 'offline': every call rejects;
 * - 'unavailable': every call rejects as on a device with no store.
 *
 * A restore finds a purchase if `isOwned` is true or a purchase has set the flag in `storage`.
 */
export function createFakeBilling({
  outcome = 'succeed',
  isOwned = false,
  latencyMs = 0,
  storage = createMemoryStorage(),
} = {}) {
  async function readOwnership() {
    return isOwned || (await storage.getItem(PURCHASE_FLAG_KEY)) !== null;
  }

  async function simulateRequest(methodName) {
    if (billing.latencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, billing.latencyMs));

    const message = `billing.${methodName} rejected because outcome is "${billing.outcome}"`;
    if (billing.outcome === 'offline') throw new Error(message);
    if (billing.outcome === 'unavailable') throw new BillingUnavailableError(message);
    if (billing.outcome === 'timeout' && methodName !== 'getPrice') await new Promise(() => {});
  }

  const billing = {
    outcome,
    latencyMs,

    async getPrice() {
      await simulateRequest('getPrice');
      return '$4.99';
    },
    async purchase() {
      await simulateRequest('purchase');
      const status = PURCHASE_STATUSES[billing.outcome];
      if (status === 'success') await storage.setItem(PURCHASE_FLAG_KEY, 'true');
      return { status };
    },
    async restore() {
      await simulateRequest('restore');
      return { found: await readOwnership() };
    },
    async checkEntitlement() {
      // Read before the latency, so that a slow answer can be stale.
      const isEntitled = await readOwnership();
      await simulateRequest('checkEntitlement');
      return isEntitled;
    },
  };
  return billing;
}
