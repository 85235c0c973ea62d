import * as fc from 'fast-check';

import { convertToMetric, UNITS } from '@/shared/utils/units';

import { calculateSweatResult } from './sweatCalculation';
import { divideAndRound } from '../../../../test/helpers/divideAndRound';

/** Weights and fluid are in tenths of the display unit. */
const inputsArbitrary = fc.noBias(
  fc.record({
    weightBeforeTenths: fc.integer({ min: 600, max: 3000 }),
    weightLossTenths: fc.integer({ min: -10, max: 30 }),
    fluidTenths: fc.nat(169).map((wholeUnits) => wholeUnits * 10),
    durationMin: fc.oneof(fc.constantFrom(20, 40, 60, 120), fc.integer({ min: 10, max: 600 })),
  }),
);

// One microgram of sweat is one nanoliter, so both scales are integers.
test.each([
  { unitSystem: 'metric', microgramsPerTenth: 100_000_000n, nanolitersPerTenth: 100_000n },
  { unitSystem: 'imperial', microgramsPerTenth: 45_359_237n, nanolitersPerTenth: 2_957_350n },
])(
  'calculateSweatResult agrees with integer arithmetic in $unitSystem',
  ({ unitSystem, microgramsPerTenth, nanolitersPerTenth }) => {
    const { weight, volume } = UNITS[unitSystem];

    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const { weightBeforeTenths, weightLossTenths, fluidTenths, durationMin } = inputs;
        const sweatLossNl =
          BigInt(weightLossTenths) * microgramsPerTenth + BigInt(fluidTenths) * nanolitersPerTenth;

        const result = calculateSweatResult({
          weightBeforeKg: convertToMetric(weightBeforeTenths / 10, weight),
          weightAfterKg: convertToMetric((weightBeforeTenths - weightLossTenths) / 10, weight),
          fluidMl: convertToMetric(fluidTenths / 10, volume),
          durationMin,
          temperatureC: null,
        });

        expect(result).toEqual({
          sweatLossMl: divideAndRound(sweatLossNl, 1_000_000),
          sweatRateMlPerH: divideAndRound(sweatLossNl * 60n, durationMin * 10_000_000) * 10,
          massLossPct: divideAndRound(weightLossTenths * 1000, weightBeforeTenths) / 10,
          band: null,
        });
      }),
      { seed: 1, numRuns: 5000 },
    );
  },
);
