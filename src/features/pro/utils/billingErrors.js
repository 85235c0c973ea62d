import { showToast } from '@/shared/utils/toast';

const BILLING_TIMEOUT_MS = 10_000;

/** The device has no store that the app can sell through. */
export class BillingUnavailableError extends Error {}

/** The user dismissed the store's sign-in prompt during a restore. */
export class RestoreCancelledError extends Error {}

class BillingTimeoutError extends Error {}

/** Rejects if `request` has not settled in time. `request` itself continues. */
export function applyBillingTimeout(request, methodName) {
  let timerId;
  const timeout = new Promise((_resolve, reject) => {
    const message = `billing.${methodName} timed out after ${BILLING_TIMEOUT_MS} ms`;
    timerId = setTimeout(() => reject(new BillingTimeoutError(message)), BILLING_TIMEOUT_MS);
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timerId));
}

export function showBillingErrorToast(error) {
  if (error instanceof BillingTimeoutError) {
    // The user may still be in the store's payment sheet, so this does not claim a failure.
    showToast('info', 'The store hasn’t answered yet. Any purchase it confirms will unlock Pro.');
  } else if (error instanceof RestoreCancelledError) {
    showToast('info', 'Restore cancelled.');
  } else if (error instanceof BillingUnavailableError) {
    showToast('error', 'Purchases aren’t available on this device.');
  } else {
    showToast('error', 'Couldn’t reach the store. Try again when you’re online.');
  }
}
