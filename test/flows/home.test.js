import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createSampleSession, createSessionWithRate } from '../../dev/scenarios/sampleData';
import { renderApp } from '../helpers/renderApp';
import { getGroup, LATEST_CARD_NAME } from '../helpers/screenQueries';

function resumeApp() {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
}

test('has a single New test button when there are no sessions', async () => {
  await renderApp();

  expect(screen.getAllByRole('button', { name: 'New test' })).toHaveLength(1);
});

test('shows the mean rate of all sessions', async () => {
  await renderApp({ sessions: [createSessionWithRate(800), createSessionWithRate(1250)] });

  expect(getGroup('Average rate')).toHaveTextContent(/1,025 mL\/h$/);
});

test('shows no free session count to a Pro user', async () => {
  await renderApp({ settings: { isPro: true } });

  expect(screen.queryByText(/of 3 free/)).not.toBeOnTheScreen();
});

test('marks the latest card with the warning from 2%', async () => {
  await renderApp({ sessions: [createSampleSession({ weightAfterKg: 68.6 })] });

  const card = screen.getByRole('button', { name: LATEST_CARD_NAME });
  expect(card).toHaveAccessibleName(/Warning: 2\.0% body mass lost$/);
  expect(card.findAllByType(IconAlertTriangle)).toHaveLength(1);
});

test('changes "Today" to "Yesterday" when the app resumes on the next day', async () => {
  await renderApp({ sessions: [createSampleSession({ performedAt: '2026-08-16T07:30:00.000Z' })] });
  jest.setSystemTime(new Date('2026-08-17T06:00:00.000Z'));

  resumeApp();

  expect(screen.getByText('Run · Yesterday, 7:30 AM')).toBeOnTheScreen();
});
