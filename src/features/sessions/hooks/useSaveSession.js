import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useUnits } from '@/shared/hooks/useUnits';
import { ROUTES } from '@/shared/routes';
import { useServices } from '@/shared/services';
import { playHaptic } from '@/shared/utils/haptics';
import { formatQuantity } from '@/shared/utils/numberFormat';

import { selectCanAddSession } from '../state/freeLimit';
import { sessionSaved } from '../state/sessionsSlice';
import { hasDehydrationWarning } from '../utils/sweatCalculation';

/** A higher rate is valid, but nearly always a typo that would distort every plan. */
const MAX_PLAUSIBLE_RATE_ML_PER_H = 4000;

/**
 * Returns a function that saves a validated sweat test at most once and then calls `onSaved`.
 * `editedSession` is the session to replace, or null to add one.
 */
export function useSaveSession({ editedSession, onSaved }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const units = useUnits();
  const { requestConfirmation } = useServices();
  const canAddSession = useSelector(selectCanAddSession);
  const isLockedRef = useRef(false);

  function confirmRate(rateMlPerH) {
    return requestConfirmation({
      title: 'Is that rate right?',
      message:
        `${formatQuantity(rateMlPerH, units.rate)} is more than almost anyone sweats, and it ` +
        'would raise every plan. Check your weights, fluid and duration.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Check again',
    });
  }

  return async function saveSession(sweatTest) {
    if (isLockedRef.current) return;
    if (!editedSession && !canAddSession) {
      navigation.navigate(ROUTES.paywall);
      return;
    }

    isLockedRef.current = true;
    const rateMlPerH = sweatTest.sweatRateMlPerH;
    const needsConfirmation =
      rateMlPerH > MAX_PLAUSIBLE_RATE_ML_PER_H && rateMlPerH !== editedSession?.sweatRateMlPerH;
    if (needsConfirmation && !(await confirmRate(rateMlPerH))) {
      isLockedRef.current = false;
      return;
    }

    const updatedAt = new Date().toISOString();
    const createdAt = editedSession?.createdAt ?? updatedAt;
    dispatch(sessionSaved({ ...sweatTest, createdAt, updatedAt }));
    playHaptic(hasDehydrationWarning(sweatTest) ? 'warning' : 'success');
    onSaved();
  };
}
