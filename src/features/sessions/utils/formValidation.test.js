import { hasDehydrationWarning } from './sweatCalculation';
import calculationCases from '../../../../test/fixtures/calculationCases.json';
import { validateTypedForm } from '../../../../test/helpers/validateTypedForm';

describe('the calculation cases', () => {
  const validCases = calculationCases.sweatTests.filter(({ expected }) => !expected.invalidField);
  const invalidCases = calculationCases.sweatTests.filter(({ expected }) => expected.invalidField);

  function validateCase(input) {
    return validateTypedForm({
      unitSystem: input.unitSystem,
      weightBefore: String(input.weightBefore),
      weightAfter: String(input.weightAfter),
      fluid: String(input.fluid),
      minutes: String(input.durationMin),
      temperature: String(input.temperature ?? ''),
    });
  }

  test.each(validCases)('$name', ({ input, expected }) => {
    const { sweatTest } = validateCase(input);

    expect({ ...sweatTest, hasWarning: hasDehydrationWarning(sweatTest) }).toMatchObject(expected);
  });

  test.each(invalidCases)('$name', ({ input, expected }) => {
    expect(Object.keys(validateCase(input).errors)).toEqual([expected.invalidField]);
  });
});

describe('a typed weight', () => {
  test.each([
    ['70.5', 70.5],
    ['70,5', 70.5],
    [' 70.5 ', 70.5],
    ['070.5', 70.5],
    ['70.50', 70.5],
    ['70.500', 70.5],
    ['70.', 70],
    ['70', 70],
    ['٧٠٫٥', 70.5],
    ['۷۰٫۵', 70.5],
    ['७०.५', 70.5],
    ['７０．５', 70.5],
    ['70.5 kg', 70.5],
  ])('%j is %p kg', (weightBefore, expected) => {
    expect(validateTypedForm({ weightBefore }).sweatTest.weightBeforeKg).toBe(expected);
  });

  test.each([
    ['70.25', 'Weight before must have at most one decimal, from 20.0 to 300.0 kg.'],
    ['7o', 'Weight before must be a number from 20.0 to 300.0 kg.'],
    ['1e2', 'Weight before must be a number from 20.0 to 300.0 kg.'],
    ['70.5.1', 'Weight before must be a number from 20.0 to 300.0 kg.'],
    ['154 lb', 'Weight before must be a number from 20.0 to 300.0 kg.'],
    ['-70', 'Weight before must be from 20.0 to 300.0 kg.'],
  ])('%j is rejected with %j', (weightBefore, expected) => {
    expect(validateTypedForm({ weightBefore }).errors).toEqual({ weightBefore: expected });
  });

  test('out of range in imperial is rejected with the range in lb', () => {
    const { errors } = validateTypedForm({ unitSystem: 'imperial', weightBefore: '700' });

    expect(errors.weightBefore).toBe('Weight before must be from 44.1 to 661.3 lb.');
  });
});

describe('a typed fluid amount', () => {
  test.each([
    ['1,500', 'metric', 1500],
    ['1.500', 'metric', 1500],
    ['1 500', 'metric', 1500],
    ['1\u202f500', 'metric', 1500],
    ['', 'metric', 0],
    ['16.9', 'imperial', 499.79215],
    ['16,9', 'imperial', 499.79215],
  ])('%j in %s is %p mL', (fluid, unitSystem, expected) => {
    expect(validateTypedForm({ fluid, unitSystem }).sweatTest.fluidMl).toBe(expected);
  });

  test.each([
    ['1.5', 'metric', /must be in whole mL/],
    ['0,75', 'metric', /must be in whole mL/],
    ['1.0', 'metric', /must be in whole mL/],
    ['0.750', 'metric', /must be in whole mL/],
    ['5001', 'metric', /0 to 5,000 mL\. If you drank more, test a shorter session/],
    ['1,500', 'imperial', /must be from 0\.0 to 169\.0 fl oz/],
  ])('%j in %s is rejected with %p', (fluid, unitSystem, expected) => {
    expect(validateTypedForm({ fluid, unitSystem }).errors.fluid).toMatch(expected);
  });
});

describe('a typed duration', () => {
  test.each([
    ['', '90', 90],
    ['1', '', 60],
    ['1', '05', 65],
    ['10', '0', 600],
  ])('of %j hours and %j minutes is %p minutes', (hours, minutes, expected) => {
    expect(validateTypedForm({ hours, minutes }).sweatTest.durationMin).toBe(expected);
  });

  test.each([
    ['1.5', '', 'Enter whole hours, and put the rest in minutes.'],
    ['3.45', '', 'Enter whole hours, and put the rest in minutes.'],
    ['2', '-30', 'Enter whole minutes, for a total of 10 min to 10 h.'],
  ])('of %j hours and %j minutes is rejected with %j', (hours, minutes, expected) => {
    expect(validateTypedForm({ hours, minutes }).errors).toEqual({ duration: expected });
  });
});

describe('a typed temperature', () => {
  test.each([
    ['-5', -5],
    ['−5', -5],
    ['-0', 0],
    ['', null],
  ])('%j is %p', (temperature, expected) => {
    expect(validateTypedForm({ temperature }).sweatTest.temperatureC).toBe(expected);
  });

  test('above 55 °C is rejected with advice for a sauna', () => {
    expect(validateTypedForm({ temperature: '80' }).errors.temperature).toBe(
      'Temperature must be from -20 to 55 °C. For a hotter sauna, leave it empty.',
    );
  });
});

describe('a note', () => {
  test('of only whitespace is stored as null', () => {
    expect(validateTypedForm({ note: ' \n' }).sweatTest.note).toBeNull();
  });

  test.each([
    [500, []],
    [501, ['note']],
  ])('of %p emoji has the invalid fields %j', (characterCount, expected) => {
    const { errors } = validateTypedForm({ note: '🥵'.repeat(characterCount) });

    expect(Object.keys(errors)).toEqual(expected);
  });
});
