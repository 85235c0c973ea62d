import {
  createSampleDraft,
  createSampleSession,
  createSessionWithRate,
  generateSessions,
  getTimestampDaysAgo,
} from './sampleData';

const LONGEST_NOTE = 'Long climb in full sun with a loaded pack, then a windy descent. '
  .repeat(8)
  .slice(0, 500);

function createFreeLimitScenario(billingOptions) {
  return { sessions: generateSessions(3, 9), billingOptions };
}

function createSessionsDaysAgo(dayCounts) {
  return dayCounts.map((dayCount) =>
    createSampleSession({ performedAt: getTimestampDaysAgo(dayCount) }),
  );
}

function ThrowingComponent() {
  throw new Error('simulated render failure in scenario "render-error"');
}

/** Maps each scenario name to a function that returns its options for `createScenarioServices`. */
export const SCENARIOS = {
  empty: () => ({}),
  free: () => ({ sessions: generateSessions(2, 9) }),
  'free-limit': () => createFreeLimitScenario({ outcome: 'succeed' }),
  draft: () => ({ sessions: generateSessions(2, 9), draft: createSampleDraft() }),
  warning: () => ({ sessions: [createSampleSession({ weightAfterKg: 68.4, temperatureC: 31 })] }),
  season: () => ({ isPro: true, sessions: generateSessions(16, 8) }),
  'large-history': () => ({ isPro: true, sessions: generateSessions(4000, 1) }),
  'low-rate': () => ({ sessions: [createSessionWithRate(100)] }),
  sauna: () => ({
    sessions: [
      createSampleSession({ activity: 'sauna', fluidMl: 0, durationMin: 35, temperatureC: null }),
      createSessionWithRate(800, { performedAt: getTimestampDaysAgo(3) }),
    ],
  }),
  'widest-values': () => ({
    isPro: true,
    sessions: [
      createSampleSession({
        weightBeforeKg: 299.960634281,
        weightAfterKg: 285,
        fluidMl: 5000,
        durationMin: 600,
        temperatureC: 54.5,
        note: LONGEST_NOTE,
      }),
    ],
  }),

  'equal-rates': () => ({ isPro: true, sessions: createSessionsDaysAgo([0, 8, 9]) }),
  'equal-timestamps': () => {
    const performedAt = getTimestampDaysAgo(1);
    const sessions = [900, 1200, 1400].map((rate) => createSessionWithRate(rate, { performedAt }));
    return { isPro: true, sessions };
  },
  'old-sessions': () => ({ isPro: true, sessions: createSessionsDaysAgo([200, 400]) }),

  'billing-cancel': () => createFreeLimitScenario({ outcome: 'cancel' }),
  'billing-fail': () => createFreeLimitScenario({ outcome: 'fail' }),
  'billing-timeout': () => createFreeLimitScenario({ outcome: 'timeout' }),
  'billing-offline': () => createFreeLimitScenario({ outcome: 'offline' }),
  'billing-unavailable': () => createFreeLimitScenario({ outcome: 'unavailable' }),
  'billing-slow': () => createFreeLimitScenario({ latencyMs: 8000 }),
  'billing-no-purchase': () => ({ billingOptions: { isOwned: false } }),

  'storage-read-failure': () => ({
    sessions: generateSessions(2, 9),
    unreadableKeys: ['sessions'],
  }),
  'storage-write-failure': () => ({ unwritableKeys: ['sessions', 'sessionDraft', 'settings'] }),
  'storage-damaged': () => ({ sessions: [createSampleSession(), { id: 'truncated-record' }] }),
  'storage-full': () => ({ isPro: true, sessions: generateSessions(5500, 1) }),

  'render-error': () => ({ serviceOverrides: { DateTimePicker: ThrowingComponent } }),
};
