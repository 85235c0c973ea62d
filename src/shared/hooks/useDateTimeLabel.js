import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatDateTime } from '../utils/dateFormat';

/** Formats `timestamp`, and updates "Today" when the app resumes on a later day. */
export function useDateTimeLabel(timestamp) {
  return useSyncExternalStore(subscribeToAppState, () => formatDateTime(timestamp, new Date()));
}

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
