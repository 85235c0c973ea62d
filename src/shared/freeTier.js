/** The number of sessions that a user without Pro can store and chart. */
export const FREE_SESSION_LIMIT = 3;
