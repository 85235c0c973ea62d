import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { screen } from '@testing-library/react-native';

import { createSampleSession, generateSessions } from '../../dev/scenarios/sampleData';
import { renderApp } from '../helpers/renderApp';
import { getGroup, getHistoryRowNames, LATEST_CARD_NAME } from '../helpers/screenQueries';
import { readStoredValue } from '../helpers/storedValues';
import { answerDialog, pressButtons } from '../helpers/userActions';

async function openHistory(sessions) {
  const app = await renderApp({ sessions });
  await pressButtons(app.user, 'History');
  return app;
}

function getMonthHeadings() {
  return screen
    .getAllByRole('heading', { name: /\d{4}$/ })
    .map((heading) => heading.props.children);
}

describe('History', () => {
  test('sorts by performedAt, then by createdAt, newest first', async () => {
    const performedAt = '2026-08-10T08:00:00.000Z';

    await openHistory([
      createSampleSession({ activity: 'gym', performedAt: '2026-07-01T08:00:00.000Z' }),
      createSampleSession({ activity: 'run', performedAt, createdAt: '2026-08-10T09:00:00.000Z' }),
      createSampleSession({ activity: 'hike', performedAt, createdAt: '2026-08-11T09:00:00.000Z' }),
    ]);

    expect(getHistoryRowNames()).toEqual([
      'Hike, Aug 10, 2026, 1,500 mL/h, Warm',
      'Run, Aug 10, 2026, 1,500 mL/h, Warm',
      'Gym, Jul 1, 2026, 1,500 mL/h, Warm',
    ]);
  });

  test('has one heading for each month of each year', async () => {
    await openHistory([
      createSampleSession({ performedAt: '2026-08-10T08:00:00.000Z' }),
      createSampleSession({ performedAt: '2026-08-01T08:00:00.000Z' }),
      createSampleSession({ performedAt: '2025-08-10T08:00:00.000Z' }),
    ]);

    expect(getMonthHeadings()).toEqual(['August 2026', 'August 2025']);
  });

  test.each([
    ['23:30', 'America/Los_Angeles', '2026-08-01T06:30:00.000Z', 'July 2026', 'Fri, Jul 31 · 1 h'],
    ['23:30', 'Pacific/Auckland', '2026-07-31T11:30:00.000Z', 'July 2026', 'Fri, Jul 31 · 1 h'],
    ['00:30', 'Pacific/Auckland', '2026-07-31T12:30:00.000Z', 'August 2026', 'Sat, Aug 1 · 1 h'],
  ])(
    'lists a session at %s in %s under its local day and month',
    async (_localTime, timeZone, performedAt, expectedMonth, expectedCaption) => {
      global.setTimeZone(timeZone);

      await openHistory([createSampleSession({ performedAt })]);

      expect(getMonthHeadings()).toEqual([expectedMonth]);
      expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
    },
  );

  test.each([
    { weightAfterKg: 68.6, expectedCount: 1 },
    { weightAfterKg: 68.7, expectedCount: 0 },
  ])(
    'shows $expectedCount warning icons for 70 to $weightAfterKg kg',
    async ({ weightAfterKg, expectedCount }) => {
      await openHistory([createSampleSession({ weightAfterKg })]);

      const row = screen.getByRole('button', { name: /^Run/ });
      expect(row.findAllByType(IconAlertTriangle)).toHaveLength(expectedCount);
    },
  );

  test('mounts only the rows near the viewport with 4,000 sessions', async () => {
    await openHistory(generateSessions(4000, 1));

    expect(getHistoryRowNames().length).toBeLessThan(30);
  });
});

describe('Session detail', () => {
  test('shows every input', async () => {
    const session = createSampleSession({ performedAt: '2026-08-09T07:30:00.000Z', note: 'Humid' });
    const { user } = await openHistory([session]);

    await pressButtons(user, /^Run/);

    expect(screen.getByText('Run · Aug 9, 2026, 7:30 AM')).toBeOnTheScreen();
    expect(getGroup('Weight before')).toHaveTextContent(/70\.0 kg$/);
    expect(getGroup('Weight after')).toHaveTextContent(/69\.0 kg$/);
    expect(getGroup('Fluid drunk')).toHaveTextContent(/500 mL$/);
    expect(getGroup('Duration')).toHaveTextContent(/1 h$/);
    expect(getGroup('Temperature')).toHaveTextContent(/24 °C$/);
    expect(getGroup('Note')).toHaveTextContent(/Humid$/);
  });

  test('omits the recovery note', async () => {
    const { user } = await openHistory([createSampleSession()]);

    await pressButtons(user, /^Run/);

    expect(screen.queryByText(/to recover$/)).not.toBeOnTheScreen();
  });

  test('keeps the session when the deletion is cancelled', async () => {
    const { user, storage } = await openHistory([createSampleSession()]);
    await pressButtons(user, /^Run/, 'Delete');

    await answerDialog('Cancel');

    expect(readStoredValue(storage, 'sessions')).toHaveLength(1);
  });

  test('returns to History without the deleted session', async () => {
    const { user } = await openHistory([
      createSampleSession(),
      createSampleSession({ activity: 'gym' }),
    ]);
    await pressButtons(user, /^Run/, 'Delete');

    await answerDialog('Delete');

    expect(getHistoryRowNames()).toEqual(['Gym, Aug 16, 2026, 1,500 mL/h, Warm']);
  });

  test('returns to the empty Home after deleting the only session', async () => {
    const { user } = await renderApp({ sessions: [createSampleSession()] });
    await pressButtons(user, LATEST_CARD_NAME, 'Delete');

    await answerDialog('Delete');

    expect(screen.getByText('Log your first sweat test')).toBeOnTheScreen();
  });
});
