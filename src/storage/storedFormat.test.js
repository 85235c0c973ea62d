import { parseDraft, parseSessions, parseSettings } from './storedFormat';
import storedData from '../../test/fixtures/storedData.json';

const [VALID_SESSION] = storedData.sessions;

describe('parseSessions', () => {
  test('treats a missing value as empty and undamaged', () => {
    expect(parseSessions(null)).toEqual({ sessions: [], isDamaged: false });
  });

  test.each(['', '[{', '{}', '42'])('treats the text %j as damaged', (text) => {
    expect(parseSessions(text)).toEqual({ sessions: [], isDamaged: true });
  });

  test.each([
    ['null', null],
    ['a duplicate id', VALID_SESSION],
    ['an invalid date', { ...VALID_SESSION, id: 'other', performedAt: 'never' }],
    ['a weight that is a string', { ...VALID_SESSION, id: 'other', weightBeforeKg: '70' }],
    ['an unknown activity', { ...VALID_SESSION, id: 'other', activity: 'swim' }],
  ])('keeps the valid session beside %s', (_description, record) => {
    const text = JSON.stringify([VALID_SESSION, record]);

    expect(parseSessions(text)).toEqual({ sessions: [VALID_SESSION], isDamaged: true });
  });
});

test('parseSettings replaces only the invalid settings with defaults', () => {
  expect(parseSettings('{"unitSystem":"stones","isPro":true}')).toEqual({
    unitSystem: 'metric',
    isPro: true,
    proVerifiedAt: null,
    lastPlanDurationMin: null,
  });
});

test('parseDraft returns null for a draft with an invalid field', () => {
  expect(parseDraft(JSON.stringify({ ...storedData.sessionDraft, duration: 60 }))).toBeNull();
});
