import { screen } from '@testing-library/react-native';

import { createStoreBilling } from '@/features/pro/utils/createStoreBilling';

import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createSampleDraft, generateSessions } from '../../dev/scenarios/sampleData';
import { advanceTime, renderApp } from '../helpers/renderApp';
import { readStoredValue } from '../helpers/storedValues';
import { doublePressButton, pressButtons } from '../helpers/userActions';

async function openPaywall(billing = createFakeBilling()) {
  const app = await renderApp({
    billing,
    sessions: generateSessions(3, 7),
    settings: { isPro: false },
  });
  await pressButtons(app.user, 'New test');
  return app;
}

describe('the price', () => {
  test('comes from the store', async () => {
    await openPaywall();

    expect(screen.getByText('$4.99')).toBeOnTheScreen();
  });

  test('disables Unlock while it loads', async () => {
    await openPaywall(createFakeBilling({ latencyMs: 5000 }));

    expect(screen.getByLabelText('Loading the price')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });

  test('is reported as unavailable after the timeout', async () => {
    await openPaywall(createFakeBilling({ latencyMs: 60_000 }));

    await advanceTime(10_000);

    expect(screen.getByText('Price unavailable')).toBeOnTheScreen();
  });

  test('loads on "Try again" once the store is reachable', async () => {
    const { user, billing } = await openPaywall(createFakeBilling({ outcome: 'offline' }));
    billing.outcome = 'succeed';

    await pressButtons(user, 'Try again');

    expect(screen.getByText('$4.99')).toBeOnTheScreen();
  });

  test('is replaced by a notice on a device with no store', async () => {
    await openPaywall(createStoreBilling(null));

    expect(screen.getByText('Purchases aren’t available on this device')).toBeOnTheScreen();
  });
});

describe('Unlock', () => {
  test('stores isPro and proVerifiedAt on success', async () => {
    const { user, storage } = await openPaywall();

    await pressButtons(user, 'Unlock');

    expect(readStoredValue(storage, 'settings')).toMatchObject({
      isPro: true,
      proVerifiedAt: expect.stringMatching(/^2026-08-16T12:00/),
    });
  });

  test.each([
    { origin: 'Home', buttons: ['New test'], expectedText: 'Pro' },
    { origin: 'the draft row', buttons: ['Test in progress'], expectedText: 'Pro' },
    { origin: 'Plan', buttons: ['Plan', /^Temperature/], expectedText: 'Planned duration' },
    { origin: 'the chart', buttons: ['Insights', 'Full trend with Pro'], expectedText: '3 months' },
    { origin: 'the band table', buttons: ['Insights', 'Unlock'], expectedText: 'Below 15 °C' },
    { origin: 'Settings', buttons: ['Settings', 'Unlock Pro'], expectedText: 'Pro is active' },
  ])('returns to $origin on success', async ({ buttons, expectedText }) => {
    const { user } = await renderApp({
      sessions: generateSessions(3, 7),
      sessionDraft: createSampleDraft(),
    });
    await pressButtons(user, ...buttons);

    await pressButtons(user, 'Unlock');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    { outcome: 'cancel', waitMs: 0, expectedToast: 'Purchase cancelled.' },
    { outcome: 'fail', waitMs: 0, expectedToast: 'The purchase did not complete.' },
    { outcome: 'offline', waitMs: 0, expectedToast: /^Couldn’t reach the store/ },
    { outcome: 'timeout', waitMs: 10_000, expectedToast: /^The store hasn’t answered yet/ },
  ])(
    'shows a toast and leaves isPro false on "$outcome"',
    async ({ outcome, waitMs, expectedToast }) => {
      const { user, storage, billing } = await openPaywall();
      billing.outcome = outcome;

      await pressButtons(user, 'Unlock');
      await advanceTime(waitMs);

      expect(screen.getByText(expectedToast)).toBeOnTheScreen();
      expect(readStoredValue(storage, 'settings').isPro).toBe(false);
    },
  );

  test('shows progress while the purchase is pending', async () => {
    const { user } = await openPaywall(createFakeBilling({ outcome: 'timeout' }));

    await pressButtons(user, 'Unlock');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeBusy();
  });

  test('unlocks on a success after the timeout, without leaving the current screen', async () => {
    const { user, billing } = await openPaywall();
    billing.latencyMs = 30_000;
    await pressButtons(user, 'Unlock', 'Close', 'Settings');

    await advanceTime(30_000);

    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });

  test('makes one purchase for two fast presses', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'purchase');

    await doublePressButton('Unlock');

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    { outcome: 'timeout', expectedCount: 1 },
    { outcome: 'cancel', expectedCount: 2 },
  ])(
    'makes $expectedCount purchases when pressed again after "$outcome"',
    async ({ outcome, expectedCount }) => {
      const { user, billing } = await openPaywall(createFakeBilling({ outcome }));
      jest.spyOn(billing, 'purchase');
      await pressButtons(user, 'Unlock');
      await advanceTime(10_000);

      await pressButtons(user, 'Unlock');

      expect(billing.purchase).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('Restore', () => {
  test('unlocks when the store finds a purchase', async () => {
    const { user, storage, billing } = await openPaywall(
      createFakeBilling({ outcome: 'offline', isOwned: true }),
    );
    billing.outcome = 'succeed';

    await pressButtons(user, 'Restore');

    expect(readStoredValue(storage, 'settings').isPro).toBe(true);
  });

  test('says that the store found no purchase', async () => {
    const { user } = await openPaywall();

    await pressButtons(user, 'Restore');

    expect(screen.getByText('No previous purchase found.')).toBeOnTheScreen();
  });

  test('says that purchases are unavailable on a device with no store', async () => {
    const { user } = await openPaywall(createStoreBilling(null));

    await pressButtons(user, 'Restore');

    expect(screen.getByText('Purchases aren’t available on this device.')).toBeOnTheScreen();
  });

  test('makes one request for two fast presses', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'restore');

    await doublePressButton('Restore');

    expect(billing.restore).toHaveBeenCalledTimes(1);
  });
});
