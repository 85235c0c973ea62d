import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import IconInfinity from '@tabler/icons-react-native/IconInfinity';
import IconTemperature from '@tabler/icons-react-native/IconTemperature';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { FREE_SESSION_LIMIT } from '@/shared/freeTier';

const FADE_DURATION_MS = 350;
const ROW_DELAY_MS = 120;

const BENEFITS = [
  {
    glyph: IconInfinity,
    title: 'Unlimited records',
    description: `Go beyond your ${FREE_SESSION_LIMIT} free sessions`,
  },
  {
    glyph: IconChartLine,
    title: 'Full trend charts',
    description: 'See your rate over the season',
  },
  {
    glyph: IconTemperature,
    title: 'Temperature insights',
    description: 'A rate and a plan per heat band',
  },
];

export function BenefitList() {
  return (
    <ListCard>
      {BENEFITS.map((benefit, index) => (
        <Animated.View
          key={benefit.title}
          entering={FadeIn.duration(FADE_DURATION_MS).delay(index * ROW_DELAY_MS)}
        >
          <ListRow {...benefit} />
        </Animated.View>
      ))}
    </ListCard>
  );
}
