import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { sessionDeleted, sessionSaved } from '@/features/sessions/state/sessionsSlice';
import { createAppStore } from '@/state/createAppStore';

import { useRetainedSession } from './useRetainedSession';
import { createSampleSession } from '../../../../dev/scenarios/sampleData';

test('returns the last edited value after the session is deleted', async () => {
  const store = createAppStore({});
  const session = createSampleSession();
  store.dispatch(sessionSaved(session));
  const { result } = renderHook(() => useRetainedSession(session.id), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await act(async () => store.dispatch(sessionSaved({ ...session, note: 'Edited' })));

  await act(async () => store.dispatch(sessionDeleted(session.id)));

  expect(result.current).toEqual({ ...session, note: 'Edited' });
});
