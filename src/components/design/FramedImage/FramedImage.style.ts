import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../theme';

export const styles = StyleSheet.create({
  frame: { borderRadius: radii.button, backgroundColor: colors.tile, overflow: 'hidden' },
  content: { position: 'absolute' },
});
