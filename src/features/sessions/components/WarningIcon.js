import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';

import { Icon } from '@/shared/components/Icon';
import { colors } from '@/shared/theme';

import { hasDehydrationWarning } from '../utils/sweatCalculation';

/** Marks a `session` that has the dehydration warning. Renders nothing for any other. */
export function WarningIcon({ session, size }) {
  if (!hasDehydrationWarning(session)) return null;
  return <Icon glyph={IconAlertTriangle} size={size} color={colors.danger} />;
}
