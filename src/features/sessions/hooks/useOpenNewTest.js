import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { ROUTES } from '@/shared/routes';

import { selectCanAddSession } from '../state/freeLimit';

/** Returns a function that opens the New test form, or the Paywall at the free limit. */
export function useOpenNewTest() {
  const navigation = useNavigation();
  const canAddSession = useSelector(selectCanAddSession);
  return () => navigation.navigate(canAddSession ? ROUTES.newTest : ROUTES.paywall);
}
