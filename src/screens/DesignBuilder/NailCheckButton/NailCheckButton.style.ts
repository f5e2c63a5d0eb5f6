import { StyleSheet } from 'react-native';

import { radii } from '../../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  photo: { borderRadius: radii.card, overflow: 'hidden' },
  statusOver: { position: 'absolute', left: 0, right: 0, bottom: 7, alignItems: 'center' },
  statusBeside: { flexShrink: 1 },
  tag: { paddingHorizontal: 7 },
});
