/* The rule of each quantity input. `min` and `max` are metric and inclusive. */

const WEIGHT_RANGE_KG = { min: 20, max: 300 };

export const WEIGHT_BEFORE_RULE = {
  label: 'Weight before',
  ...WEIGHT_RANGE_KG,
  blankResult: { error: 'Enter your weight before training.' },
};

export const WEIGHT_AFTER_RULE = {
  label: 'Weight after',
  ...WEIGHT_RANGE_KG,
  blankResult: { error: 'Enter your weight after training.' },
};

export const FLUID_RULE = {
  label: 'Fluid drunk',
  min: 0,
  max: 5000,
  blankResult: { value: 0 },
  aboveMaxHint: 'If you drank more, test a shorter session.',
};

export const TEMPERATURE_RULE = {
  label: 'Temperature',
  min: -20,
  max: 55,
  blankResult: { value: null },
  aboveMaxHint: 'For a hotter sauna, leave it empty.',
};
