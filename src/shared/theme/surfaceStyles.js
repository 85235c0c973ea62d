import { applyOpacity, colors, minHeights, radius } from './tokens';

const outlined = { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 };

export const surfaceStyles = {
  card: { ...outlined, borderRadius: radius.card },
  row: { ...outlined, borderRadius: radius.row },
  input: { ...outlined, borderRadius: radius.input, minHeight: minHeights.input },
  selected: { backgroundColor: applyOpacity(colors.accent, 0.1), borderColor: colors.accent },
};
