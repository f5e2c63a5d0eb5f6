import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around', gap: spacing.xs },
  column: { gap: spacing.sm },
  tip: { flexShrink: 1, alignItems: 'center', gap: 6 },
  narrowTip: { width: 80 },
  inlineTip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
