import { createSlice } from '@reduxjs/toolkit';

export const DEFAULT_SETTINGS = {
  unitSystem: 'metric',
  isPro: false,
  proVerifiedAt: null,
  lastPlanDurationMin: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** A retried read completes after settings have changed, so non-default values are kept. */
    settingsLoaded(settings, { payload: storedSettings }) {
      const changedEntries = Object.entries(settings).filter(
        ([name, value]) => value !== DEFAULT_SETTINGS[name],
      );
      return { ...storedSettings, ...Object.fromEntries(changedEntries) };
    },
    unitSystemChanged(settings, { payload: unitSystem }) {
      settings.unitSystem = unitSystem;
    },
    planDurationChanged(settings, { payload: durationMin }) {
      settings.lastPlanDurationMin = durationMin;
    },
    proGranted(settings, { payload: verifiedAt }) {
      settings.isPro = true;
      settings.proVerifiedAt = verifiedAt;
    },
    proRevoked(settings) {
      settings.isPro = false;
      settings.proVerifiedAt = null;
    },
  },
  selectors: {
    selectUnitSystem: (settings) => settings.unitSystem,
    selectIsPro: (settings) => settings.isPro,
    selectProVerifiedAt: (settings) => settings.proVerifiedAt,
    selectLastPlanDurationMin: (settings) => settings.lastPlanDurationMin,
  },
});

export const { settingsLoaded, unitSystemChanged, planDurationChanged, proGranted, proRevoked } =
  settingsSlice.actions;

export const { selectUnitSystem, selectIsPro, selectProVerifiedAt, selectLastPlanDurationMin } =
  settingsSlice.selectors;
