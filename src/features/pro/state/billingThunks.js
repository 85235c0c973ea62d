import { proGranted, proRevoked, selectProVerifiedAt } from '@/shared/state/settingsSlice';
import { playHaptic } from '@/shared/utils/haptics';
import { showToast } from '@/shared/utils/toast';

import { requestEnded, requestStarted, selectActiveRequest } from './billingSlice';
import { applyBillingTimeout } from '../utils/applyBillingTimeout';
import { showBillingErrorToast } from '../utils/billingToasts';

/** The unsettled purchase of each Billing. It outlives the timeout, and a later press joins it. */
const pendingPurchases = new WeakMap();

export function purchasePro() {
  return createRequestThunk('purchase', (billing, dispatch) => {
    if (!pendingPurchases.has(billing)) {
      const purchase = runPurchase(billing, dispatch).finally(() =>
        pendingPurchases.delete(billing),
      );
      pendingPurchases.set(billing, purchase);
    }
    return pendingPurchases.get(billing);
  });
}

export function restorePro() {
  return createRequestThunk('restore', runRestore);
}

/** Replaces the cached `isPro` with the store's answer, if the store gives one. */
export function recheckEntitlement() {
  return async (dispatch, getState, { billing }) => {
    const initialVerifiedAt = selectProVerifiedAt(getState());
    let isEntitled;
    try {
      isEntitled = await applyBillingTimeout(billing.checkEntitlement(), 'checkEntitlement');
    } catch {
      // An offline launch is normal: keep the cached value and show no toast.
      return;
    }

    const wasVerifiedDuringCheck = selectProVerifiedAt(getState()) !== initialVerifiedAt;
    if (isEntitled) dispatch(proGranted(new Date().toISOString()));
    else if (!wasVerifiedDuringCheck) dispatch(proRevoked());
  };
}

/**
 * Returns a thunk that shows progress until `runRequest` settles or times out. `runRequest` applies
 * its own result, so a result that arrives after the timeout still takes effect.
 */
function createRequestThunk(methodName, runRequest) {
  return async (dispatch, getState, { billing }) => {
    if (selectActiveRequest(getState())) return;

    dispatch(requestStarted(methodName));
    await applyBillingTimeout(runRequest(billing, dispatch), methodName).catch(
      showBillingErrorToast,
    );
    dispatch(requestEnded());
  };
}

async function runPurchase(billing, dispatch) {
  const { status } = await billing.purchase();
  if (status === 'success') unlockPro(dispatch, 'Pro is unlocked. Thank you!');
  else if (status === 'cancelled') showToast('info', 'Purchase cancelled.');
  else showToast('error', 'The purchase did not complete.');
}

async function runRestore(billing, dispatch) {
  const { found } = await billing.restore();
  if (found) unlockPro(dispatch, 'Your Pro purchase is restored.');
  else showToast('info', 'No previous purchase found.');
}

function unlockPro(dispatch, message) {
  dispatch(proGranted(new Date().toISOString()));
  playHaptic('success');
  showToast('success', message);
}
