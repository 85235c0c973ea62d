import IconTemperature from '@tabler/icons-react-native/IconTemperature';

import { Badge } from '@/shared/components/Badge';
import { useUnits } from '@/shared/hooks/useUnits';
import { HEAT_BAND_LABELS } from '@/shared/strings/labels';
import { bandColors } from '@/shared/theme';
import { formatQuantity } from '@/shared/utils/numberFormat';

export function HeatBandBadge({ session: { band, temperatureC } }) {
  const units = useUnits();
  if (band === null) return <Badge label="No heat band" />;

  return (
    <Badge
      label={`${HEAT_BAND_LABELS[band]} · ${formatQuantity(temperatureC, units.temperature)}`}
      glyph={IconTemperature}
      color={bandColors[band]}
    />
  );
}
