import IconLock from '@tabler/icons-react-native/IconLock';

import { colors } from '../theme';
import { Badge } from './Badge';

export function ProLockBadge() {
  return <Badge label="Pro" glyph={IconLock} color={colors.accent} />;
}
