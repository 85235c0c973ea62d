import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

export function SectionHeading({ title }) {
  return (
    <AppText role="heading" preset="overline" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
