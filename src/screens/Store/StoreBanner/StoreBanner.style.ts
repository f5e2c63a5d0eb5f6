import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  banner: { gap: spacing.xxs, padding: spacing.md, borderRadius: radii.card },
});
