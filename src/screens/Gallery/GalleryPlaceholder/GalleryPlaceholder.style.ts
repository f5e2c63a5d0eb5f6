import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  skeletons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  skeleton: { aspectRatio: 0.75, borderRadius: radii.card },
});
