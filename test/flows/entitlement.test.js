import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { generateSessions } from '../../dev/scenarios/sampleData';
import { advanceTime, renderApp } from '../helpers/renderApp';
import { getGroup, LATEST_CARD_NAME } from '../helpers/screenQueries';
import { readStoredValue } from '../helpers/storedValues';
import { BASIC_INPUTS, fillInputs, getInput, pressButtons } from '../helpers/userActions';

function launchWithCachedPro(billingOptions) {
  return renderApp({
    billing: createFakeBilling(billingOptions),
    sessions: generateSessions(5, 7),
    settings: { isPro: true, proVerifiedAt: '2026-01-01T00:00:00.000Z' },
  });
}

test.each(['offline', 'timeout'])(
  'a launch check that ends in "%s" silently keeps Pro',
  async (outcome) => {
    const { storage } = await launchWithCachedPro({ outcome });

    await advanceTime(10_000);

    expect(readStoredValue(storage, 'settings').isPro).toBe(true);
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  },
);

test('Home does not wait for the launch check', async () => {
  await launchWithCachedPro({ outcome: 'timeout' });

  expect(screen.getByRole('button', { name: 'New test' })).toBeOnTheScreen();
});

test('a purchase that the store reports at launch grants Pro', async () => {
  const { storage } = await renderApp({ billing: createFakeBilling({ isOwned: true }) });

  expect(readStoredValue(storage, 'settings').isPro).toBe(true);
});

test('a refund at launch removes Pro and keeps every session', async () => {
  const { storage } = await launchWithCachedPro({ isOwned: false });

  expect(readStoredValue(storage, 'settings').isPro).toBe(false);
  expect(getGroup('Sessions')).toHaveTextContent('Sessions5');
});

test('a user above the free limit can still edit a session', async () => {
  const { user } = await launchWithCachedPro({ isOwned: false });
  await pressButtons(user, LATEST_CARD_NAME, 'Edit');
  await fillInputs(user, { note: 'Corrected' });

  await pressButtons(user, 'Save');

  expect(getGroup('Note')).toHaveTextContent(/Corrected$/);
});

test('a stale launch check does not undo a purchase', async () => {
  const { user, billing } = await renderApp({ billing: createFakeBilling({ latencyMs: 8000 }) });
  billing.latencyMs = 0;
  await pressButtons(user, 'Settings', 'Unlock Pro', 'Unlock');

  await advanceTime(8000);

  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
});

describe('when a refund arrives while the New test form is open', () => {
  let user;

  beforeEach(async () => {
    ({ user } = await launchWithCachedPro({ isOwned: false, latencyMs: 2000 }));
    await pressButtons(user, 'New test');
    await fillInputs(user, BASIC_INPUTS);
    await advanceTime(2000);
  });

  test('Save opens the Paywall', async () => {
    await pressButtons(user, 'Save');

    expect(screen.getByText('One-time purchase')).toBeOnTheScreen();
  });

  test('a purchase returns to the filled form', async () => {
    await pressButtons(user, 'Save');
    await advanceTime(2000);

    await pressButtons(user, 'Unlock');
    await advanceTime(2000);

    expect(getInput('weightBefore')).toHaveDisplayValue('70.0');
  });
});
