import { AppText } from '@/shared/components/AppText';
import { formatSessionCount } from '@/shared/utils/numberFormat';

import { HeatBandTable } from './HeatBandTable';
import { summarizeHeatBands } from '../utils/heatBandSummary';

export function HeatBandSection({ sessions }) {
  const noBandCount = sessions.filter((session) => session.band === null).length;

  return (
    <>
      <HeatBandTable summaries={summarizeHeatBands(sessions)} />
      {noBandCount > 0 && (
        <AppText preset="caption" isCentered>
          {`Leaves out ${formatSessionCount(noBandCount)} with no temperature.`}
        </AppText>
      )}
    </>
  );
}
