import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  sections: { gap: spacing.sm, marginTop: -spacing.xs },
  products: { gap: spacing.sm },
  skeleton: { height: 68, borderRadius: radii.card },
});
