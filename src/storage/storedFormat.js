/*
 * Parses stored text. Fields are checked by type and not against the form's limits, so that a
 * change to a limit never rejects a stored session.
 */
import { DEFAULT_SETTINGS } from '@/shared/state/settingsSlice';
import { ACTIVITIES } from '@/shared/utils/activities';
import { HEAT_BANDS } from '@/shared/utils/heatBands';
import { UNIT_SYSTEMS } from '@/shared/utils/units';

const isString = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isPositiveNumber = (value) => Number.isFinite(value) && value > 0;
const isTimestamp = (value) => isString(value) && !Number.isNaN(Date.parse(value));
const allowNull = (isValid) => (value) => value === null || isValid(value);
const requireOneOf = (options) => (value) => options.includes(value);

function requireFields(validators) {
  const fieldNames = Object.keys(validators);
  return (record) => fieldNames.every((name) => validators[name](record?.[name]));
}

const isSession = requireFields({
  id: isString,
  performedAt: isTimestamp,
  activity: requireOneOf(ACTIVITIES),
  weightBeforeKg: isPositiveNumber,
  weightAfterKg: isPositiveNumber,
  fluidMl: Number.isFinite,
  durationMin: isPositiveNumber,
  temperatureC: allowNull(Number.isFinite),
  note: allowNull(isString),
  sweatLossMl: Number.isFinite,
  sweatRateMlPerH: Number.isFinite,
  massLossPct: Number.isFinite,
  band: allowNull(requireOneOf(HEAT_BANDS)),
  createdAt: isString,
  updatedAt: isString,
});

const isQuantityInput = requireFields({
  metricValue: allowNull(Number.isFinite),
  text: isString,
  unitSymbol: allowNull(isString),
});

const isDraft = requireFields({
  id: isString,
  activity: requireOneOf(ACTIVITIES),
  performedAt: isTimestamp,
  weightBefore: isQuantityInput,
  weightAfter: isQuantityInput,
  fluid: isQuantityInput,
  duration: requireFields({ hours: isString, minutes: isString }),
  temperature: isQuantityInput,
  note: isString,
});

const SETTING_VALIDATORS = {
  unitSystem: requireOneOf(UNIT_SYSTEMS),
  isPro: isBoolean,
  proVerifiedAt: isTimestamp,
  lastPlanDurationMin: Number.isInteger,
};

/**
 * Returns the valid sessions in `text`, one per id. `isDamaged` is true if any data was dropped.
 */
export function parseSessions(text) {
  const records = text === null ? [] : parseJson(text);
  if (!Array.isArray(records)) return { sessions: [], isDamaged: true };

  const sessionsById = new Map(records.filter(isSession).map((session) => [session.id, session]));
  return { sessions: [...sessionsById.values()], isDamaged: sessionsById.size < records.length };
}

/** Returns the settings in `text`, with the default for each missing or invalid one. */
export function parseSettings(text) {
  const record = parseJson(text);
  const settings = { ...DEFAULT_SETTINGS };
  for (const [name, isValid] of Object.entries(SETTING_VALIDATORS)) {
    if (isValid(record?.[name])) settings[name] = record[name];
  }
  return settings;
}

/** Returns the draft in `text`, or null when it is missing or invalid. */
export function parseDraft(text) {
  const record = parseJson(text);
  return isDraft(record) ? record : null;
}

/** Returns null when `text` is null or malformed. */
function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
