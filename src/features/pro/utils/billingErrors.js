/** The device has no store that the app can sell through. */
export class BillingUnavailableError extends Error {}

/** The user dismissed the store's sign-in prompt during a restore. */
export class RestoreCancelledError extends Error {}

/** A Billing call did not settle in time. The call itself may still succeed. */
export class BillingTimeoutError extends Error {}
