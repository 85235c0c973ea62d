import * as fc from 'fast-check';

import { calculatePlan, calculateSchedule } from './planCalculation';
import calculationCases from '../../../../test/fixtures/calculationCases.json';
import { divideAndRound } from '../../../../test/helpers/divideAndRound';

function createSessions(activity, ratesMlPerH) {
  return ratesMlPerH.map((sweatRateMlPerH) => ({ activity, sweatRateMlPerH, band: null }));
}

describe('calculatePlan', () => {
  test.each(calculationCases.plans)('$name', ({ input, expected }) => {
    expect(calculatePlan(input)).toMatchObject(expected);
  });

  test('returns its inputs and the unrounded mean rate', () => {
    const sessions = createSessions('run', [1000, 1010, 1020, 1020]);

    expect(calculatePlan({ sessions, durationMin: 60, temperatureC: 20 })).toEqual({
      durationMin: 60,
      temperatureC: 20,
      rateUsedMlPerH: 1012.5,
      rateSource: 'overall',
      totalMl: 1000,
      sipCount: 3,
      sipMl: 330,
    });
  });

  test('has a total that agrees with integer arithmetic', () => {
    const rateArbitrary = fc.integer({ min: 1, max: 400 }).map((tens) => tens * 10);
    const ratesArbitrary = fc.array(rateArbitrary, { minLength: 1, maxLength: 7 });

    fc.assert(
      fc.property(ratesArbitrary, fc.integer({ min: 10, max: 600 }), (rates, durationMin) => {
        const rateSum = rates.reduce((sum, rate) => sum + rate);
        const sessions = createSessions('run', rates);

        const { totalMl } = calculatePlan({ sessions, durationMin, temperatureC: null });

        expect(totalMl).toBe(divideAndRound(rateSum * durationMin, rates.length * 60 * 50) * 50);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('calculateSchedule for one hour', () => {
  test.each([
    { runRates: [1400], saunaRates: [], sipMl: 470, limitReason: null },
    { runRates: [1410], saunaRates: [], sipMl: 470, limitReason: null },
    { runRates: [1500], saunaRates: [], sipMl: 470, limitReason: 'hourlyLimit' },
    { runRates: [600], saunaRates: [1800], sipMl: 200, limitReason: 'sauna' },
    { runRates: [1600], saunaRates: [2400], sipMl: 470, limitReason: 'hourlyLimit' },
    { runRates: [1200], saunaRates: [600], sipMl: 300, limitReason: null },
    { runRates: [], saunaRates: [1200], sipMl: 400, limitReason: null },
  ])(
    'gives $sipMl mL and limitReason $limitReason for runs $runRates and saunas $saunaRates',
    ({ runRates, saunaRates, sipMl, limitReason }) => {
      const sessions = [...createSessions('run', runRates), ...createSessions('sauna', saunaRates)];
      const plan = calculatePlan({ sessions, durationMin: 60, temperatureC: null });

      expect(calculateSchedule(plan, sessions)).toMatchObject({ sipMl, limitReason });
    },
  );
});
