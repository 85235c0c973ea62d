import { useState } from 'react';
import { View } from 'react-native';

import { describeSession } from '@/features/sessions/utils/describeSession';
import { useUnits } from '@/shared/hooks/useUnits';

import { PointSummary } from './PointSummary';
import { TrendChart } from './TrendChart';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The chart with its selected session above it. A screen reader steps through the sessions. */
export function InteractiveTrend({ sessions }) {
  const units = useUnits();
  const [selectedId, setSelectedId] = useState(null);
  const selectedSession = sessions.find((session) => session.id === selectedId) ?? sessions[0];

  function handleAccessibilityAction(event) {
    // `sessions` is sorted newest first, so a later session has a lower index.
    const indexOffset = event.nativeEvent.actionName === 'increment' ? -1 : 1;
    const adjacentSession = sessions[sessions.indexOf(selectedSession) + indexOffset];
    if (adjacentSession) setSelectedId(adjacentSession.id);
  }

  return (
    <>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Selected session"
        aria-valuetext={describeSession(selectedSession, units)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <PointSummary session={selectedSession} />
      </View>
      <TrendChart
        sessions={sessions}
        selectedSession={selectedSession}
        onSelect={(session) => setSelectedId(session.id)}
      />
    </>
  );
}
