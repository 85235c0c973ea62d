/**
 * Returns the list items for `sessions`, which are sorted newest first: a 'session' item for each,
 * and a 'month' item before the first session of each local month.
 */
export function groupByMonth(sessions) {
  const items = [];
  let previousMonthKey = null;

  for (const session of sessions) {
    const date = new Date(session.performedAt);
    const monthKey = `${date.getFullYear()}-${date.getMonth()}`;
    if (monthKey !== previousMonthKey) {
      items.push({ type: 'month', key: monthKey, timestamp: session.performedAt });
      previousMonthKey = monthKey;
    }
    items.push({ type: 'session', key: session.id, session });
  }
  return items;
}
