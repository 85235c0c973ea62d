export const ACTIVITIES = ['run', 'cycle', 'gym', 'hike', 'sauna', 'other'];
