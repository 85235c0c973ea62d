import { View } from 'react-native';

import { colors } from '../theme';

/** A decorative icon. `glyph` is a Tabler icon component. */
export function Icon({ glyph: Glyph, size = 22, color = colors.foreground }) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={1.9} />
    </View>
  );
}
