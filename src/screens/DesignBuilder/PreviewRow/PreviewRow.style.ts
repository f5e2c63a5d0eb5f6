import { StyleSheet } from 'react-native';

import { radii } from '../../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  stacked: { flexDirection: 'column' },
  preview: { padding: 6, borderRadius: radii.card },
  previewBesidePhoto: { flex: 1 },
});
