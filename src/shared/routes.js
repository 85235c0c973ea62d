export const ROUTES = {
  home: 'Home',
  newTest: 'NewTest',
  result: 'Result',
  history: 'History',
  sessionDetail: 'SessionDetail',
  editSession: 'EditSession',
  insights: 'Insights',
  plan: 'Plan',
  paywall: 'Paywall',
  settings: 'Settings',
};
