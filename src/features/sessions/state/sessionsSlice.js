import { createSelector, createSlice, original } from '@reduxjs/toolkit';

import { calculateMeanRate } from '../utils/sweatCalculation';

export const NO_SESSIONS = [];

/*
 * The state is the array of sessions, newest first. Reducers iterate over `original(sessions)`,
 * because iterating over the Immer draft would create a proxy for every session.
 */
export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: NO_SESSIONS,
  reducers: {
    /** Adds the stored sessions. After a retried read, a session in memory wins over its copy. */
    sessionsLoaded(sessions, { payload: storedSessions }) {
      return mergeSessions(original(sessions), storedSessions);
    },
    /** Adds `session`, or replaces the session that has its id. */
    sessionSaved(sessions, { payload: session }) {
      return mergeSessions([session], original(sessions));
    },
    sessionDeleted(sessions, { payload: sessionId }) {
      return original(sessions).filter((session) => session.id !== sessionId);
    },
    allDataDeleted() {
      return NO_SESSIONS;
    },
  },
  selectors: {
    selectSessions: (sessions) => sessions,
    selectSessionCount: (sessions) => sessions.length,
    selectLatestSession: (sessions) => sessions[0],
    selectSessionById: (sessions, sessionId) => sessions.find(({ id }) => id === sessionId),
  },
});

export const { sessionsLoaded, sessionSaved, sessionDeleted, allDataDeleted } =
  sessionsSlice.actions;

export const { selectSessions, selectSessionCount, selectLatestSession, selectSessionById } =
  sessionsSlice.selectors;

export const selectMeanRate = createSelector([selectSessions], calculateMeanRate);

/** Returns the union by id, newest first. `preferredSessions` wins where an id is in both. */
function mergeSessions(preferredSessions, otherSessions) {
  const preferredIds = new Set(preferredSessions.map((session) => session.id));
  const remainingSessions = otherSessions.filter((session) => !preferredIds.has(session.id));
  return [...preferredSessions, ...remainingSessions].sort(compareNewestFirst);
}

/** UTC ISO timestamps sort chronologically as strings. */
function compareNewestFirst(first, second) {
  if (first.performedAt !== second.performedAt) {
    return first.performedAt > second.performedAt ? -1 : 1;
  }
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  return 0;
}
