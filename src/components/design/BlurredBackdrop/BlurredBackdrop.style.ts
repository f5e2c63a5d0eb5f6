import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // Oversized, because a blur fades out at the image's edges.
  image: { position: 'absolute', inset: -48 },
});
