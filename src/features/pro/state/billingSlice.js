import { createSlice } from '@reduxjs/toolkit';

/**
 * `activeRequest` is the request that the screens show progress for: 'purchase', 'restore' or null.
 */
export const billingSlice = createSlice({
  name: 'billing',
  initialState: { activeRequest: null },
  reducers: {
    requestStarted(billing, { payload: methodName }) {
      billing.activeRequest = methodName;
    },
    requestEnded(billing) {
      billing.activeRequest = null;
    },
  },
  selectors: {
    selectActiveRequest: (billing) => billing.activeRequest,
  },
});

export const { requestStarted, requestEnded } = billingSlice.actions;
export const { selectActiveRequest } = billingSlice.selectors;
