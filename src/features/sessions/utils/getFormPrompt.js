/** Shown for a field whose error is still hidden: it is blank, or the user is typing in it. */
const NEXT_STEP_PROMPTS = {
  weightBefore: 'Start with your weight before',
  weightAfter: 'Add your weight after to see your rate',
  sweatLoss: 'Add the fluid you drank to see your rate',
  duration: 'Add the duration to see your rate',
};

const ERROR_PROMPTS = {
  weightBefore: 'Check the weight before',
  weightAfter: 'Check the weight after',
  fluid: 'Check the fluid drunk',
  sweatLoss: 'Check the weights and the fluid',
  duration: 'Check the duration',
  temperature: 'Check the temperature',
  performedAt: 'Check the date and time',
  note: 'Shorten the note',
};

/** Returns the footer's text for a form that has at least one error. */
export function getFormPrompt({ values, errors, visibleErrors }, isDraft) {
  const isWeightAfterBlank = values.weightAfter.text.trim() === '';
  if (isDraft && !errors.weightBefore && isWeightAfterBlank) {
    return 'Weighed in. You can leave and finish later.';
  }

  const [visibleFieldName] = Object.keys(visibleErrors);
  if (visibleFieldName) return ERROR_PROMPTS[visibleFieldName];

  const [fieldName] = Object.keys(errors);
  return NEXT_STEP_PROMPTS[fieldName] ?? ERROR_PROMPTS[fieldName];
}
