import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';
import { NativeDateTimePicker } from '@/shared/components/NativeDateTimePicker';
import { requestAlertConfirmation } from '@/shared/utils/requestAlertConfirmation';

import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';

/**
 * Launches the whole app and waits for Home. Options other than `storage`, `billing` and
 * `DateTimePicker` are stored values by key, for the default in-memory storage.
 */
export async function renderApp({ storage, billing, DateTimePicker, ...storedValues } = {}) {
  const services = {
    storage: storage ?? createMemoryStorage(storedValues),
    billing: billing ?? createFakeBilling({ isOwned: storedValues.settings?.isPro }),
    requestConfirmation: requestAlertConfirmation,
    DateTimePicker: DateTimePicker ?? NativeDateTimePicker,
  };
  render(<App services={services} />);
  await flushWrites();
  return { user: userEvent.setup(), storage: services.storage, billing: services.billing };
}

/** Closes the running app and launches it again with the same `storage` and `billing`. */
export async function restartApp({ storage, billing }) {
  screen.unmount();
  return renderApp({ storage, billing });
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each queued write waits for a zero-delay timer, which fake timers space 1 ms apart. */
export function flushWrites() {
  return advanceTime(20);
}
