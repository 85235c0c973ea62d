export const MINUTES_PER_HOUR = 60;

export function splitDuration(durationMin) {
  return {
    hours: Math.floor(durationMin / MINUTES_PER_HOUR),
    minutes: durationMin % MINUTES_PER_HOUR,
  };
}

/** Returns "50 min", "1 h" or "1 h 30 min". */
export function formatDuration(durationMin) {
  const { hours, minutes } = splitDuration(durationMin);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns `elapsedMin` as h:mm. */
export function formatElapsedTime(elapsedMin) {
  const { hours, minutes } = splitDuration(elapsedMin);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}
