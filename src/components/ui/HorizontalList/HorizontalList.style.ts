import { StyleSheet } from 'react-native';

import { sizes } from '../../../theme';

export const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin },
});
