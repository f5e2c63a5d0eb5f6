import { useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import { useFileSource } from '../../../hooks/useFileSource';
import { styles } from './StoredImage.style';

interface StoredImageProps {
  fileName: string;
  style: StyleProp<ViewStyle>;
}

/** Covers its bounds with a stored image, or shows an icon when the file is missing. */
export function StoredImage({ fileName, style }: StoredImageProps) {
  const source = useFileSource(fileName);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {failedUri === source.uri ? (
        <Icon name="imageOff" size={28} color="inkSecondary" />
      ) : (
        <Image
          source={source}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
