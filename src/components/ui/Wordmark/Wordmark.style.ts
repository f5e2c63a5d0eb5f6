import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  small: { gap: 5 },
});
