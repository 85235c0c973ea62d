import { FREE_SESSION_LIMIT } from '@/shared/freeTier';
import { selectIsPro } from '@/shared/state/settingsSlice';

import { selectSessionCount } from './sessionsSlice';

export function selectCanAddSession(state) {
  return selectIsPro(state) || selectSessionCount(state) < FREE_SESSION_LIMIT;
}

/** Returns "2 of 3 free". The count is capped, because a user who loses Pro keeps every session. */
export function selectFreeUsageLabel(state) {
  return `${Math.min(selectSessionCount(state), FREE_SESSION_LIMIT)} of ${FREE_SESSION_LIMIT} free`;
}
