/* The state of the duration input is the text of its two parts: `{ hours, minutes }`. */
import { formatDuration, MINUTES_PER_HOUR, splitDuration } from '@/shared/utils/duration';
import { parseNumber } from '@/shared/utils/parseNumber';

const MIN_DURATION_MIN = 10;
const MAX_DURATION_MIN = 600;
const VALID_RANGE = `${formatDuration(MIN_DURATION_MIN)} to ${formatDuration(MAX_DURATION_MIN)}`;

/** A part that is 0 is left blank, so that the user can type without deleting it first. */
export function createDurationInput(durationMin) {
  const { hours, minutes } = splitDuration(durationMin);
  return { hours: hours === 0 ? '' : String(hours), minutes: minutes === 0 ? '' : String(minutes) };
}

/** Returns `{ value }` in minutes, or `{ error }`. */
export function validateDurationInput(input) {
  const hours = parseDurationPart(input.hours);
  const minutes = parseDurationPart(input.minutes);
  if (hours === null) return { error: 'Enter whole hours, and put the rest in minutes.' };
  if (minutes === null) return { error: `Enter whole minutes, for a total of ${VALID_RANGE}.` };

  const durationMin = hours * MINUTES_PER_HOUR + minutes;
  if (durationMin < MIN_DURATION_MIN || durationMin > MAX_DURATION_MIN) {
    return { error: `Duration must be from ${VALID_RANGE}.` };
  }
  return { value: durationMin };
}

/** Returns the non-negative integer in `text`, 0 for blank text, or null for any other text. */
export function parseDurationPart(text) {
  const { value, error } = parseNumber(text, { decimalCount: 0 });
  return error || value < 0 ? null : (value ?? 0);
}
