import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  privacyNote: { padding: spacing.lg },
  about: { gap: spacing.xxs, paddingTop: spacing.md },
});
