import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  band: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
