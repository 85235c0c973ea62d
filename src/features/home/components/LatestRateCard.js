import { useNavigation } from '@react-navigation/native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';

import { SweatRateCard } from '@/features/sessions/components/SweatRateCard';
import { WarningIcon } from '@/features/sessions/components/WarningIcon';
import { describeSession } from '@/features/sessions/utils/describeSession';
import { Icon } from '@/shared/components/Icon';
import { TouchTarget } from '@/shared/components/TouchTarget';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { useDateTimeLabel } from '@/shared/hooks/useDateTimeLabel';
import { useUnits } from '@/shared/hooks/useUnits';
import { ROUTES } from '@/shared/routes';

/** In less width, the full label would push the heat band onto a second row. */
const FULL_LABEL_WIDTH = 340;

export function LatestRateCard({ session }) {
  const navigation = useNavigation();
  const units = useUnits();
  const dateTimeLabel = useDateTimeLabel(session.performedAt);
  const { textWidth } = useContentLayout();
  const label = textWidth < FULL_LABEL_WIDTH ? 'Latest rate' : 'Latest sweat rate';

  return (
    <TouchTarget
      label={`Latest sweat rate: ${describeSession(session, units)}`}
      onPress={() => navigation.navigate(ROUTES.sessionDetail, { sessionId: session.id })}
    >
      <SweatRateCard session={session} label={label} detail={dateTimeLabel}>
        <WarningIcon session={session} />
        <Icon glyph={IconChevronRight} size={20} />
      </SweatRateCard>
    </TouchTarget>
  );
}
