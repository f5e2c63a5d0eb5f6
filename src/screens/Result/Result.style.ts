import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', maxWidth: '100%', zIndex: 1 },

  // The panel overlaps the photo by its corner radius, and scrolls only with very large text.
  actions: { flexGrow: 0, maxHeight: '50%', marginTop: -radii.dialog },
});
