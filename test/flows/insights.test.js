import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createSessionWithRate,
  generateSessions,
  getTimestampDaysAgo,
} from '../../dev/scenarios/sampleData';
import { renderApp } from '../helpers/renderApp';
import { getChartAxisLabels, getChartDots, getGroup } from '../helpers/screenQueries';
import { pressButtons, selectOption } from '../helpers/userActions';

async function openInsights(sessions, settings) {
  const app = await renderApp({ sessions, settings: { isPro: true, ...settings } });
  await pressButtons(app.user, 'Insights');
  return app;
}

function createPastSession(dayCount, rateMlPerH, temperatureC = 24) {
  return createSessionWithRate(rateMlPerH, {
    performedAt: getTimestampDaysAgo(dayCount),
    temperatureC,
  });
}

function getChartPaths() {
  const paths = screen.getByLabelText(/^Chart of/).findAllByType('RNSVGPath');
  return paths.map((path) => path.props.d);
}

function touchChart(locationX) {
  const [surface] = screen
    .getByLabelText(/^Chart of/)
    .findAll((node) => node.props.onResponderGrant);
  const event = { nativeEvent: { locationX, locationY: 80 }, preventDefault: jest.fn() };
  act(() => surface.props.onResponderGrant(event));
}

test('shows the empty state when there are no sessions', async () => {
  await openInsights([]);

  expect(screen.getByText('No trend to show yet')).toBeOnTheScreen();
});

describe('the trend chart', () => {
  test('spaces sessions on days 1, 2 and 10 by time', async () => {
    await openInsights([
      createPastSession(9, 800),
      createPastSession(8, 900),
      createPastSession(0, 1000),
    ]);

    const [day1, day2, day10] = getChartDots();
    expect((day2.cx - day1.cx) / (day10.cx - day1.cx)).toBeCloseTo(1 / 9);
  });

  test('has a text alternative', async () => {
    await openInsights([createPastSession(9, 800), createPastSession(0, 1000)]);

    expect(screen.getByRole('image')).toHaveAccessibleName(
      'Chart of 2 sessions from Aug 7, 2026 to Aug 16, 2026. Lowest rate 800 mL/h, highest 1,000 mL/h.',
    );
  });

  test.each([
    { unitSystem: 'metric', expected: ['600', '800', '1,000', '1,200', '1,400', '1,600'] },
    { unitSystem: 'imperial', expected: ['20', '30', '40', '50'] },
  ])('has round axis labels in $unitSystem', async ({ unitSystem, expected }) => {
    await openInsights([createPastSession(9, 780), createPastSession(0, 1490)], { unitSystem });

    expect(getChartAxisLabels()).toEqual(expected);
  });

  test.each([
    { name: 'one session', dayAndRatePairs: [[0, 900]] },
    {
      name: 'equal rates',
      dayAndRatePairs: [
        [5, 900],
        [0, 900],
      ],
    },
    {
      name: 'equal timestamps',
      dayAndRatePairs: [
        [0, 900],
        [0, 1200],
      ],
    },
  ])('has finite coordinates for $name', async ({ dayAndRatePairs }) => {
    await openInsights(dayAndRatePairs.map((pair) => createPastSession(...pair)));

    const finiteDots = getChartDots().filter((dot) => Number.isFinite(dot.cx + dot.cy));
    expect(finiteDots).toHaveLength(dayAndRatePairs.length);
    expect(getChartPaths().join()).not.toContain('NaN');
  });

  test('draws 4,000 sessions as a decimated line with no dots', async () => {
    const { user } = await openInsights(generateSessions(4000, 1));

    await selectOption(user, 'All');

    expect(getChartDots()).toHaveLength(0);
    expect(getChartPaths().at(-1).split('L').length).toBeLessThanOrEqual(120);
  });

  test.each([
    { sessionCount: 60, expectedRange: 'All' },
    { sessionCount: 61, expectedRange: '1 year' },
  ])(
    'opens on "$expectedRange" with $sessionCount sessions in the last year',
    async ({ sessionCount, expectedRange }) => {
      await openInsights(generateSessions(sessionCount, 1));

      expect(screen.getByRole('radio', { name: expectedRange })).toBeChecked();
    },
  );

  test('shows the touched session above it', async () => {
    await openInsights([createPastSession(9, 800), createPastSession(0, 1000)]);

    touchChart(getChartDots()[0].cx);

    expect(screen.getByLabelText('Selected session')).toHaveTextContent(/^800 mL\/h.*Aug 7, 2026$/);
  });

  test('lets a screen reader select the previous session', async () => {
    await openInsights([createPastSession(9, 800), createPastSession(0, 1000)]);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Run, Aug 7, 2026, 800 mL/h, Warm',
    });
  });

  test.each([
    { range: '3 months', expectedCount: 1 },
    { range: '1 year', expectedCount: 2 },
    { range: 'All', expectedCount: 3 },
  ])('has $expectedCount dots in the range "$range"', async ({ range, expectedCount }) => {
    const { user } = await openInsights([
      createPastSession(400, 800),
      createPastSession(100, 900),
      createPastSession(80, 1000),
    ]);

    await selectOption(user, range);

    expect(getChartDots()).toHaveLength(expectedCount);
  });

  test('says that a range has no sessions', async () => {
    const { user } = await openInsights([createPastSession(200, 800)]);

    await selectOption(user, '3 months');

    expect(screen.getByText('No sessions in this range')).toBeOnTheScreen();
  });
});

describe('the heat band table', () => {
  test('shows the range, mean and count of a band in the user’s units', async () => {
    await openInsights([createPastSession(1, 1400), createPastSession(0, 1600)], {
      unitSystem: 'imperial',
    });

    expect(getGroup('71.6–82.4 °F')).toHaveTextContent(/^Warm.*50\.7 fl oz\/h2 sessions$/);
  });

  test('reports the sessions that have no band', async () => {
    await openInsights([createPastSession(0, 1400, null)]);

    expect(screen.getByText('Leaves out 1 session with no temperature.')).toBeOnTheScreen();
  });
});

describe('for a free user', () => {
  test('the chart has only the latest 3 points', async () => {
    await openInsights(
      [
        createPastSession(4, 800, 10),
        createPastSession(3, 800, 16),
        createPastSession(2, 800, 24),
        createPastSession(1, 800, 30),
      ],
      { isPro: false },
    );

    expect(getChartDots().map((dot) => dot.fill)).toEqual(['#5EE0B5', '#FFD66B', '#FF9D57']);
  });

  test('a band mean is not in the rendered tree', async () => {
    await openInsights(
      [
        createPastSession(2, 1210, 30),
        createPastSession(1, 1460, 30),
        createPastSession(0, 600, 10),
      ],
      { isPro: false },
    );

    expect(screen.queryByText(/1,335/, { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByLabelText(/1,335/, { includeHiddenElements: true })).toBeNull();
  });

  test('the blurred table is hidden from accessibility', async () => {
    await openInsights([createPastSession(0, 600)], { isPro: false });

    expect(screen.getByText('28–35 °C', { includeHiddenElements: true })).not.toBeVisible();
  });
});
