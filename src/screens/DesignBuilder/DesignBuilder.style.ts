import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
  previewRow: { flexDirection: 'row', gap: 10 },
  stacked: { flexDirection: 'column' },
  preview: { padding: spacing.xs, borderRadius: radii.card },
  previewBesidePhoto: { flex: 1 },
});
