import { useNavigation } from '@react-navigation/native';
import IconBottle from '@tabler/icons-react-native/IconBottle';
import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import { useSelector } from 'react-redux';

import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { ProLockBadge } from '@/shared/components/ProLockBadge';
import { ROUTES } from '@/shared/routes';
import { selectIsPro } from '@/shared/state/settingsSlice';

export function HomeMenu() {
  const navigation = useNavigation();
  const isPro = useSelector(selectIsPro);

  return (
    <ListCard>
      <ListRow
        glyph={IconBottle}
        title="Plan"
        description="How much to drink next time"
        hasChevron
        onPress={() => navigation.navigate(ROUTES.plan)}
      />
      <ListRow
        glyph={IconHistory}
        title="History"
        description="Every test you log"
        hasChevron
        onPress={() => navigation.navigate(ROUTES.history)}
      />
      <ListRow
        glyph={IconChartLine}
        title="Insights"
        description="Trend and heat bands"
        badge={!isPro && <ProLockBadge />}
        hasChevron
        onPress={() => navigation.navigate(ROUTES.insights)}
      />
    </ListCard>
  );
}
