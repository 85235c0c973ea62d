import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectSessionById } from '@/features/sessions/state/sessionsSlice';

/**
 * Returns the session with `sessionId`. After its deletion, returns its last value, so that the
 * screen keeps its content while it closes.
 */
export function useRetainedSession(sessionId) {
  const session = useSelector((state) => selectSessionById(state, sessionId));
  const [retainedSession, setRetainedSession] = useState(session);
  if (session && session !== retainedSession) setRetainedSession(session);
  return session ?? retainedSession;
}
