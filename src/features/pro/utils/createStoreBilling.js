import { BillingUnavailableError, RestoreCancelledError } from './billingErrors';

const PRO_PRODUCT_ID = 'com.sweatgauge.app.pro';

/** Every other native outcome ('pending', 'unverified', 'unknown') maps to 'failed'. */
const PURCHASE_STATUSES = { verified: 'success', userCancelled: 'cancelled' };

/**
 * Returns the production Billing, an adapter over the AppStoreBilling native module.
 * `nativeModule` is null on Android and in Expo Go, where every method rejects.
 */
export function createStoreBilling(nativeModule) {
  function requireModule() {
    if (nativeModule) return nativeModule;
    throw new BillingUnavailableError('the AppStoreBilling native module is not linked');
  }

  async function getPrice() {
    return requireModule().getDisplayPrice(PRO_PRODUCT_ID);
  }

  /** Loading the product is the evidence that the store is reachable. */
  async function assertStoreReachable() {
    await getPrice();
  }

  async function purchase() {
    await assertStoreReachable();
    try {
      const outcome = await requireModule().purchase(PRO_PRODUCT_ID);
      return { status: PURCHASE_STATUSES[outcome] ?? 'failed' };
    } catch {
      // StoreKit throws when it refuses a purchase, for example under parental controls.
      return { status: 'failed' };
    }
  }

  async function checkEntitlement() {
    if (await requireModule().hasVerifiedEntitlement(PRO_PRODUCT_ID)) return true;
    // StoreKit answers from its local cache, which can be empty while the device is offline.
    await assertStoreReachable();
    return false;
  }

  async function restore() {
    // Checked first, because an offline sync can also return 'userCancelled'.
    await assertStoreReachable();
    const outcome = await requireModule().syncTransactions();
    if (outcome === 'userCancelled') {
      throw new RestoreCancelledError('syncTransactions returned "userCancelled"');
    }
    return { found: await checkEntitlement() };
  }

  return { getPrice, purchase, restore, checkEntitlement };
}
