import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  fullWidthText: { minWidth: '60%' },
  wideButton: { minWidth: 150 },
  fullWidthButton: { width: '100%' },
});
