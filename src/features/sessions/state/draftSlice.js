import { createSlice } from '@reduxjs/toolkit';

import { allDataDeleted, sessionSaved, sessionsLoaded } from './sessionsSlice';

/** The state is the values of the unfinished New test form, or null. */
export const draftSlice = createSlice({
  name: 'draft',
  initialState: null,
  reducers: {
    draftChanged: (_draft, { payload: formValues }) => formValues,
    draftDiscarded: () => null,
  },
  extraReducers(builder) {
    builder
      .addCase(sessionSaved, (draft, { payload: session }) => discardIfSaved(draft, [session]))
      .addCase(sessionsLoaded, (draft, { payload: sessions }) => discardIfSaved(draft, sessions))
      .addCase(allDataDeleted, () => null);
  },
  selectors: {
    selectDraft: (draft) => draft,
  },
});

export const { draftChanged, draftDiscarded } = draftSlice.actions;
export const { selectDraft } = draftSlice.selectors;

function discardIfSaved(draft, sessions) {
  const draftId = draft?.id;
  return sessions.some((session) => session.id === draftId) ? null : draft;
}
