import { showToast } from '@/shared/utils/toast';

import {
  BillingTimeoutError,
  BillingUnavailableError,
  RestoreCancelledError,
} from './billingErrors';

export function showBillingErrorToast(error) {
  if (error instanceof BillingTimeoutError) {
    // The user may still be in the store's payment sheet, so this does not claim a failure.
    showToast('info', 'The store hasn’t answered yet. Any purchase it confirms will unlock Pro.');
  } else if (error instanceof RestoreCancelledError) {
    showToast('error', 'The restore did not complete. It needs a connection and your sign-in.');
  } else if (error instanceof BillingUnavailableError) {
    showToast('error', 'Purchases aren’t available on this device.');
  } else {
    showStoreUnreachableToast();
  }
}

export function showStoreUnreachableToast() {
  showToast('error', 'Couldn’t reach the store. Try again when you’re online.');
}
