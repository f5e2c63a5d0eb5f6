import { View, type ViewProps } from 'react-native';

import { styles } from './ContentColumn.style';

/** Applies the screen margins, and centres the content on a tablet. */
export function ContentColumn({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.column, style]} {...viewProps} />;
}
