import { ActivityIndicator } from 'react-native';

import { colors, type ColorName } from '../../../theme';

/** Decorative: the control or text beside it reports the busy state. */
export function Spinner({ color = 'text' }: { color?: ColorName }) {
  return <ActivityIndicator color={colors[color]} aria-hidden />;
}
