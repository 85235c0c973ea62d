import { DEFAULT_SETTINGS } from '@/shared/state/settingsSlice';

import { SCENARIOS } from './scenarios';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { createMemoryStorage } from '../fakes/createMemoryStorage';

/** Returns the in-memory `storage` and the fake `billing` of the scenario `scenarioName`. */
export function createScenarioServices(scenarioName, unitSystem) {
  if (!Object.hasOwn(SCENARIOS, scenarioName)) {
    const scenarioNames = Object.keys(SCENARIOS).join(', ');
    throw new Error(`unknown scenario "${scenarioName}", expected one of: ${scenarioNames}`);
  }

  const {
    sessions = [],
    draft = null,
    isPro = false,
    unreadableKeys = [],
    unwritableKeys = [],
    billingOptions,
    serviceOverrides,
  } = SCENARIOS[scenarioName]();

  const storage = createMemoryStorage({
    sessions,
    sessionDraft: draft,
    settings: { ...DEFAULT_SETTINGS, unitSystem, isPro },
  });
  storage.unreadableKeys = unreadableKeys;
  storage.unwritableKeys = unwritableKeys;

  return {
    storage,
    billing: createFakeBilling({ isOwned: isPro, latencyMs: 200, ...billingOptions }),
    ...serviceOverrides,
  };
}
