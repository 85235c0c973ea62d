import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { billingSlice } from '@/features/pro/state/billingSlice';
import { draftSlice } from '@/features/sessions/state/draftSlice';
import { sessionsSlice } from '@/features/sessions/state/sessionsSlice';
import { settingsSlice } from '@/shared/state/settingsSlice';

/** Creates the Redux store. Thunks receive `services` as their extra argument. */
export function createAppStore(services) {
  return configureStore({
    reducer: combineSlices(sessionsSlice, draftSlice, settingsSlice, billingSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would traverse every session on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
}
