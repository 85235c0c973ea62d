export const STORAGE_KEYS = {
  sessions: 'sessions',
  sessionsBackup: 'sessionsBackup',
  sessionDraft: 'sessionDraft',
  settings: 'settings',
};
