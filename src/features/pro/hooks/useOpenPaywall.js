import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '@/shared/routes';

export function useOpenPaywall() {
  const navigation = useNavigation();
  return () => navigation.navigate(ROUTES.paywall);
}
