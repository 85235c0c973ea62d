import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { NoticeCard } from '@/shared/components/NoticeCard';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { formatPercent } from '@/shared/utils/numberFormat';

import { WARNING_MASS_LOSS_PCT } from '../../utils/sweatCalculation';

const ENTERING_ANIMATION = FadeInUp.duration(350);

export function DehydrationBanner({ massLossPct }) {
  const title = `You lost ${formatPercent(massLossPct)} of your body mass`;
  useAnnouncement(title);

  return (
    <Animated.View entering={ENTERING_ANIMATION}>
      <NoticeCard
        role="alert"
        tone="danger"
        glyph={IconAlertTriangle}
        title={title}
        message={`Performance can drop from ${WARNING_MASS_LOSS_PCT}%. Rehydrate, and plan what to drink next time.`}
      />
    </Animated.View>
  );
}
