import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  badge: { marginBottom: spacing.md },
  halo: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    padding: 30,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.glow,
  },
  tile: { width: 120, height: 120, borderRadius: 32 },
  actions: { marginTop: spacing.md, gap: spacing.md },
});
