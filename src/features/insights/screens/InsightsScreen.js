import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import { useSelector } from 'react-redux';

import { NoSessionsView } from '@/features/sessions/components/NoSessionsView';
import { selectSessions } from '@/features/sessions/state/sessionsSlice';
import { Screen } from '@/shared/components/Screen';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { selectIsPro } from '@/shared/state/settingsSlice';

import { HeatBandSection } from '../components/HeatBandSection';
import { LockedHeatBandSection } from '../components/LockedHeatBandSection';
import { LockedTrendCard } from '../components/LockedTrendCard';
import { TrendCard } from '../components/TrendCard';

export function InsightsScreen() {
  const sessions = useSelector(selectSessions);
  const isPro = useSelector(selectIsPro);

  if (sessions.length === 0) {
    return (
      <NoSessionsView
        glyph={IconChartLine}
        title="No trend to show yet"
        message="Log sweat tests with a temperature to see how time and heat change your rate."
      />
    );
  }

  return (
    <Screen>
      {isPro ? <TrendCard sessions={sessions} /> : <LockedTrendCard sessions={sessions} />}
      <SectionHeading title="Rate by heat band" />
      {isPro ? <HeatBandSection sessions={sessions} /> : <LockedHeatBandSection />}
    </Screen>
  );
}
