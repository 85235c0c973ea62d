import { AccessibilityInfo, Alert } from 'react-native';

import { setWindowSize } from '../helpers/setWindowSize';

const NOW = new Date('2026-08-16T12:00:00.000Z');

// Node takes its default locale from the environment, so the device locale is pinned here.
const { DateTimeFormat } = Intl;
Intl.DateTimeFormat = class extends DateTimeFormat {
  constructor(locale, options) {
    super(locale ?? 'en-US', options);
  }
};

beforeEach(() => {
  global.setTimeZone('UTC');
  setWindowSize({ width: 390, height: 844, fontScale: 1 });
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  jest.spyOn(console, 'warn');
  jest.spyOn(console, 'error');
  jest.clearAllMocks();
});

afterEach(() => {
  expect(console.warn).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});
