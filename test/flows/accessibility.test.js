import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { generateSessions } from '../../dev/scenarios/sampleData';
import { renderApp } from '../helpers/renderApp';
import { LATEST_CARD_NAME } from '../helpers/screenQueries';
import { setWindowSize } from '../helpers/setWindowSize';
import { BASIC_INPUTS, pressButtons, submitSessionForm } from '../helpers/userActions';

function getMinTargetSize(control) {
  const { minHeight, minWidth } = StyleSheet.flatten(control.props.style);
  return typeof minWidth === 'number' ? Math.min(minHeight, minWidth) : minHeight;
}

test.each([
  { screenName: 'Home', buttons: [] },
  { screenName: 'New test', buttons: ['New test'] },
  { screenName: 'Plan', buttons: ['Plan'] },
  { screenName: 'History', buttons: ['History'] },
  { screenName: 'Session detail', buttons: [LATEST_CARD_NAME] },
  { screenName: 'Insights', buttons: ['Insights'] },
  { screenName: 'Settings', buttons: ['Settings'] },
  { screenName: 'the Paywall', buttons: ['Settings', 'Unlock Pro'] },
])('every control on $screenName has a target of at least 48 pt', async ({ buttons }) => {
  const { user } = await renderApp({ sessions: generateSessions(2, 7) });

  await pressButtons(user, ...buttons);

  const targetSizes = screen.getAllByRole(/^(button|radio)$/).map(getMinTargetSize);
  expect(Math.min(...targetSizes)).toBeGreaterThanOrEqual(48);
});

test('a test can be saved in the stacked layout of 200% text on a small phone', async () => {
  setWindowSize({ width: 320, height: 568, fontScale: 2 });
  const { user } = await renderApp();

  await submitSessionForm(user, BASIC_INPUTS);

  expect(screen.getByRole('button', { name: 'Plan next session' })).toBeOnTheScreen();
});
