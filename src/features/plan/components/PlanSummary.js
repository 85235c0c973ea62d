import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconTemperature from '@tabler/icons-react-native/IconTemperature';
import { useSelector } from 'react-redux';

import { selectSessions } from '@/features/sessions/state/sessionsSlice';
import { AppText } from '@/shared/components/AppText';
import { MainValueCard } from '@/shared/components/MainValueCard';
import { NoticeCard } from '@/shared/components/NoticeCard';
import { ValueTile, ValueTileRow } from '@/shared/components/ValueTile';
import { useUnits } from '@/shared/hooks/useUnits';
import { HEAT_BAND_LABELS } from '@/shared/strings/labels';
import { bandColors, colors } from '@/shared/theme';
import { formatQuantity, formatSessionCount, formatValue } from '@/shared/utils/numberFormat';

import { SipSchedule } from './SipSchedule';
import {
  calculatePlan,
  calculateSchedule,
  getPlanSource,
  SIP_INTERVAL_MIN,
} from '../utils/planCalculation';

export function PlanSummary({ durationMin, temperatureC }) {
  const units = useUnits();
  const sessions = useSelector(selectSessions);
  const source = getPlanSource({ sessions, temperatureC });
  const plan = calculatePlan({ sessions, durationMin, temperatureC });
  const schedule = calculateSchedule(plan, source.sourceSessions);
  const isLimited = schedule.limitReason !== null;

  return (
    <>
      {isLimited && <IntakeCaution schedule={schedule} />}
      <MainValueCard
        label={isLimited ? 'Total to replace' : 'Total to drink'}
        value={formatValue(plan.totalMl, units.volume)}
        symbol={units.volume.symbol}
      >
        <RateSourceText source={source} rateMlPerH={plan.rateUsedMlPerH} />
      </MainValueCard>
      {source.band !== null && source.rateSource === 'overall' && (
        <NoticeCard
          glyph={IconTemperature}
          title={`No sessions in the ${HEAT_BAND_LABELS[source.band].toLowerCase()} band yet`}
          message="This plan uses all your sessions. Log a test at this temperature for a closer fit."
        />
      )}
      {plan.sipMl > 0 && (
        <ValueTileRow>
          <ValueTile
            label={`${isLimited ? 'Loss per' : 'Every'} ${SIP_INTERVAL_MIN} min`}
            value={formatValue(plan.sipMl, units.volume)}
            symbol={units.volume.symbol}
          />
          <ValueTile label="Sips" value={String(plan.sipCount)} />
        </ValueTileRow>
      )}
      <SipSchedule schedule={schedule} durationMin={durationMin} />
    </>
  );
}

function RateSourceText({ source: { band, rateSource, sourceSessions }, rateMlPerH }) {
  const units = useUnits();
  const isBandRate = rateSource === 'band';

  return (
    <AppText preset="label" color={colors.foreground}>
      <AppText preset="label" color={isBandRate ? bandColors[band] : colors.foreground}>
        {isBandRate ? `${HEAT_BAND_LABELS[band]} band rate` : 'Overall rate'}
      </AppText>
      {` · ${formatQuantity(rateMlPerH, units.rate)} · ${formatSessionCount(sourceSessions.length)}`}
    </AppText>
  );
}

function IntakeCaution({ schedule: { limitReason, rateMlPerH, sipMl } }) {
  const units = useUnits();
  const rateText = formatQuantity(rateMlPerH, units.rate);
  const messages = {
    hourlyLimit: `Drinking over ${rateText} can be dangerous. Make up the rest slowly afterwards.`,
    sauna: `Sauna sessions raise this rate. The schedule follows your other sessions, at ${rateText}.`,
  };
  const title =
    sipMl > 0
      ? `Sip at most ${formatQuantity(sipMl, units.volume)} at a time`
      : 'Drink less than this total';

  return (
    <NoticeCard
      tone="caution"
      glyph={IconAlertTriangle}
      title={title}
      message={messages[limitReason]}
    />
  );
}
