import { useEffect, useState } from 'react';

import { useServices } from '@/shared/services';

import { applyBillingTimeout } from '../utils/applyBillingTimeout';
import { BillingUnavailableError } from '../utils/billingErrors';
import { showStoreUnreachableToast } from '../utils/billingToasts';

/**
 * Fetches the store's price. `price.status` is 'loading', 'ready' (with `price.text`),
 * 'unreachable', or 'unavailable' when the device has no store.
 */
export function usePrice() {
  const { billing } = useServices();
  const [price, setPrice] = useState({ status: 'loading' });
  const isLoading = price.status === 'loading';

  useEffect(() => {
    if (!isLoading) return undefined;
    let isMounted = true;

    async function loadPrice() {
      try {
        const text = await applyBillingTimeout(billing.getPrice(), 'getPrice');
        setPrice({ status: 'ready', text });
      } catch (error) {
        const isUnavailable = error instanceof BillingUnavailableError;
        setPrice({ status: isUnavailable ? 'unavailable' : 'unreachable' });
        if (isMounted && !isUnavailable) showStoreUnreachableToast();
      }
    }

    loadPrice();
    return () => {
      isMounted = false;
    };
  }, [billing, isLoading]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}
