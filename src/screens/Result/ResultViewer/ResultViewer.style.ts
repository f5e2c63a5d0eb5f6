import { StyleSheet } from 'react-native';

import { radii } from '../../../theme';

export const styles = StyleSheet.create({
  // The status bar stays on the app's dark background, where it is legible with any photo.
  viewer: {
    flex: 1,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    overflow: 'hidden',
  },
  image: { position: 'absolute' },
});
