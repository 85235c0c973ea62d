import { useSelector } from 'react-redux';

import { NewTestButton } from '@/features/sessions/components/NewTestButton';
import { selectLatestSession } from '@/features/sessions/state/sessionsSlice';
import { Screen } from '@/shared/components/Screen';

import { DraftRow } from '../components/DraftRow';
import { FirstTestCard } from '../components/FirstTestCard';
import { HomeHeader } from '../components/HomeHeader';
import { HomeMenu } from '../components/HomeMenu';
import { LatestRateCard } from '../components/LatestRateCard';
import { SessionTotals } from '../components/SessionTotals';

export function HomeScreen() {
  const latestSession = useSelector(selectLatestSession);

  return (
    <Screen header={<HomeHeader />} footer={latestSession && <NewTestButton />}>
      <DraftRow />
      {latestSession ? (
        <>
          <LatestRateCard session={latestSession} />
          <SessionTotals />
        </>
      ) : (
        <FirstTestCard />
      )}
      <HomeMenu />
    </Screen>
  );
}
