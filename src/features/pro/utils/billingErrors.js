/** The device has no store that the app can sell through. */
export class BillingUnavailableError extends Error {}

/**
 * StoreKit cancelled a restore: the user dismissed its sign-in prompt, or the connection failed.
 */
export class RestoreCancelledError extends Error {}

/** A Billing call did not settle in time. The call itself may still succeed. */
export class BillingTimeoutError extends Error {}
