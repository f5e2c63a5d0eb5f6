import { StyleSheet } from 'react-native';

import { radii } from '../../../theme';

export const styles = StyleSheet.create({
  photo: { borderRadius: radii.button },
});
