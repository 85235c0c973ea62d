export const ACTIVITY_LABELS = {
  run: 'Run',
  cycle: 'Cycle',
  gym: 'Gym',
  hike: 'Hike',
  sauna: 'Sauna',
  other: 'Other',
};

export const HEAT_BAND_LABELS = {
  cool: 'Cool',
  mild: 'Mild',
  warm: 'Warm',
  hot: 'Hot',
  extreme: 'Extreme',
};
