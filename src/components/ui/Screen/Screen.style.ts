import { StyleSheet } from 'react-native';

import { colors } from '../../../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  top: { paddingBottom: 6 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: 6 },
});
