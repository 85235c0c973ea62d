import { BASIC_TEST_INPUTS } from './browser/pageActions.mjs';

const INPUTS = {
  metric: {
    basic: BASIC_TEST_INPUTS,
    warning: { 'Weight before': '60.0', 'Weight after': '58.7', Minutes: '90' },
    gain: { 'Weight before': '70.0', 'Weight after': '70.3', 'Fluid drunk': '1000', Hours: '1' },
    short: { 'Weight before': '70.0', 'Weight after': '69.6', Minutes: '20' },
    hot: { Temperature: '30' },
    extreme: { Temperature: '38' },
  },
  imperial: {
    basic: {
      'Weight before': '154.3',
      'Weight after': '152.1',
      'Fluid drunk': '16.9',
      Hours: '1',
      Temperature: '75',
    },
    warning: { 'Weight before': '200.0', 'Weight after': '196.1', Minutes: '90' },
    gain: { 'Weight before': '154.0', 'Weight after': '154.7', 'Fluid drunk': '34', Hours: '1' },
    short: { 'Weight before': '154.0', 'Weight after': '153.1', Minutes: '20' },
    hot: { Temperature: '86' },
    extreme: { Temperature: '100' },
  },
};

const INVALID_INPUTS = {
  'Weight before': '168.4',
  'Weight after': '156.2',
  'Fluid drunk': '6000',
  Hours: '1.5',
  Temperature: '180',
};

/**
 * Returns each state as `[name, scenario, ...steps]`. A string step presses the control with that
 * label, an object fills inputs, and a number waits that many milliseconds.
 */
export function listScreenStates(unitSystem) {
  const inputs = INPUTS[unitSystem];
  const latest = 'Latest sweat rate';

  return [
    ['home-empty', 'empty'],
    ['home-pro', 'season'],
    ['home-draft', 'draft'],
    ['home-free-limit', 'free-limit'],
    ['home-warning', 'warning'],
    ['home-widest', 'widest-values'],

    ['form-blank', 'empty', 'New test'],
    ['form-valid', 'empty', 'New test', inputs.basic],
    ['form-warning', 'empty', 'New test', inputs.warning],
    ['form-errors', 'empty', 'New test', INVALID_INPUTS, 'Save'],
    ['form-protocol', 'empty', 'New test', 'How to test'],
    ['form-draft', 'draft', 'Test in progress'],
    ['form-date-picker', 'empty', 'New test', 'Date and time'],
    ['form-high-rate', 'empty', 'New test', { ...inputs.warning, Minutes: '10' }, 'Save'],
    ['form-edit', 'season', latest, 'Edit'],
    ['form-edit-widest', 'widest-values', latest, 'Edit'],
    ['form-edit-discard', 'season', latest, 'Edit', 'Other', 'Session, back'],

    ['result', 'empty', 'New test', inputs.basic, 'Save'],
    ['result-warning', 'empty', 'New test', 'Hike', inputs.warning, 'Save'],
    ['result-gain', 'empty', 'New test', inputs.gain, 'Save'],
    ['result-short', 'empty', 'New test', 'Sauna', inputs.short, 'Save'],

    ['plan-empty', 'empty', 'Plan'],
    ['plan-band', 'season', 'Plan', inputs.hot, '2 h'],
    ['plan-fallback', 'season', 'Plan', inputs.extreme],
    ['plan-safer', 'warning', 'Plan'],
    ['plan-sauna', 'sauna', 'Plan'],
    ['plan-widest', 'widest-values', 'Plan', { Hours: '10' }],
    ['plan-invalid', 'season', 'Plan', { Hours: '11' }],
    ['plan-no-sips', 'low-rate', 'Plan', { Hours: '', Minutes: '10' }],

    ['history-empty', 'empty', 'History'],
    ['history', 'season', 'History'],
    ['history-after-detail', 'season', 'History', 'Hike', 'History, back'],
    ['history-large', 'large-history', 'History'],
    ['detail', 'season', latest],
    ['detail-widest', 'widest-values', latest],
    ['detail-delete', 'season', latest, 'Delete'],

    ['insights-empty', 'empty', 'Insights'],
    ['insights-pro', 'season', 'Insights'],
    ['insights-free', 'free-limit', 'Insights'],
    ['insights-free-one-session', 'warning', 'Insights'],
    ['insights-one-session', 'widest-values', 'Insights'],
    ['insights-equal-rates', 'equal-rates', 'Insights'],
    ['insights-equal-timestamps', 'equal-timestamps', 'Insights'],
    ['insights-empty-range', 'old-sessions', 'Insights', '3 months'],
    ['insights-large', 'large-history', 'Insights'],
    ['insights-large-all', 'large-history', 'Insights', 'All'],

    ['paywall', 'free-limit', 'New test'],
    ['paywall-loading', 'billing-slow', 'New test'],
    ['paywall-purchasing', 'billing-timeout', 'New test', 'Unlock'],
    ['paywall-unreachable', 'billing-offline', 'New test'],
    ['paywall-no-store', 'billing-unavailable', 'New test'],

    ['settings-free', 'free', 'Settings'],
    ['settings-pro', 'season', 'Settings'],
    ['settings-restoring', 'billing-timeout', 'Settings', 'Restore purchase'],
    ['settings-delete-all', 'season', 'Settings', 'Delete all data'],

    ['toast-purchased', 'free-limit', 'New test', 'Unlock'],
    ['toast-cancelled', 'billing-cancel', 'New test', 'Unlock'],
    ['toast-failed', 'billing-fail', 'New test', 'Unlock'],
    ['toast-timeout', 'billing-timeout', 'New test', 'Unlock', 10_000],
    ['toast-no-purchase', 'billing-no-purchase', 'Settings', 'Restore purchase'],
    ['toast-no-store', 'billing-unavailable', 'Settings', 'Restore purchase'],
    ['toast-deleted', 'season', 'Settings', 'Delete all data', 'Delete all'],
    ['toast-read-failure', 'storage-read-failure'],
    ['toast-damaged', 'storage-damaged'],
    ['toast-write-failure', 'storage-write-failure', 'New test', inputs.basic, 'Save'],
    ['toast-storage-full', 'storage-full', 'New test', inputs.basic, 'Save'],

    ['error-boundary', 'render-error', 'New test', 'Date and time'],
  ];
}
