import { View, type ViewProps } from 'react-native';

import { styles } from './Card.style';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.card, style]} {...viewProps} />;
}
