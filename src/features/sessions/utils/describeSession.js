import { ACTIVITY_LABELS, HEAT_BAND_LABELS } from '@/shared/strings/labels';
import { formatDate } from '@/shared/utils/dateFormat';
import { formatQuantity, formatPercent } from '@/shared/utils/numberFormat';

import { hasDehydrationWarning } from './sweatCalculation';

/** Returns the accessibility label of a row, a card or a chart point that shows `session`. */
export function describeSession(session, units) {
  const parts = [
    ACTIVITY_LABELS[session.activity],
    formatDate(session.performedAt),
    formatQuantity(session.sweatRateMlPerH, units.rate),
  ];
  if (session.band) parts.push(HEAT_BAND_LABELS[session.band]);
  if (hasDehydrationWarning(session)) {
    parts.push(`Warning: ${formatPercent(session.massLossPct)} body mass lost`);
  }
  return parts.join(', ');
}
