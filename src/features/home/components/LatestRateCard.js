import { useNavigation } from '@react-navigation/native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';

import { SweatRateCard } from '@/features/sessions/components/SweatRateCard';
import { WarningIcon } from '@/features/sessions/components/WarningIcon';
import { describeSession } from '@/features/sessions/utils/describeSession';
import { Icon } from '@/shared/components/Icon';
import { TouchTarget } from '@/shared/components/TouchTarget';
import { useDateTimeLabel } from '@/shared/hooks/useDateTimeLabel';
import { useUnits } from '@/shared/hooks/useUnits';
import { ROUTES } from '@/shared/routes';

export function LatestRateCard({ session }) {
  const navigation = useNavigation();
  const units = useUnits();
  const dateTimeLabel = useDateTimeLabel(session.performedAt);

  return (
    <TouchTarget
      label={`Latest sweat rate: ${describeSession(session, units)}`}
      onPress={() => navigation.navigate(ROUTES.sessionDetail, { sessionId: session.id })}
    >
      <SweatRateCard session={session} label="Latest sweat rate" detail={dateTimeLabel}>
        <WarningIcon session={session} />
        <Icon glyph={IconChevronRight} size={20} />
      </SweatRateCard>
    </TouchTarget>
  );
}
