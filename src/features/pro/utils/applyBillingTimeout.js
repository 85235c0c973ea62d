import { BillingTimeoutError } from './billingErrors';

const BILLING_TIMEOUT_MS = 10_000;

/** Rejects if `request` has not settled in time. `request` itself continues. */
export function applyBillingTimeout(request, methodName) {
  let timerId;
  const timeout = new Promise((_resolve, reject) => {
    const message = `billing.${methodName} timed out after ${BILLING_TIMEOUT_MS} ms`;
    timerId = setTimeout(() => reject(new BillingTimeoutError(message)), BILLING_TIMEOUT_MS);
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timerId));
}
