import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';
import { Icon } from './Icon';

/** The leading icon of a row. While `isBusy`, a spinner replaces it. */
export function IconTile({ glyph, color, backgroundColor = colors.surfaceRaised, isBusy = false }) {
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      {isBusy ? <ActivityIndicator color={color} /> : <Icon glyph={glyph} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radius.input,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
});
