import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { SelectionMark } from '../../../components/ui/SelectionMark/SelectionMark';
import { Tag, type TagProps } from '../../../components/ui/Tag/Tag';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import type { Product } from '../../../types';
import { PRODUCT_KEYS } from '../productInfo';
import { styles } from './ProductCard.style';

interface ProductCardProps {
  product: Product;
  tag: TagProps | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function ProductCard({ product, tag, isSelected, onPress }: ProductCardProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  const { name, includes, period } = t(`store.products.${PRODUCT_KEYS[product.id]}`, {
    returnObjects: true,
  });
  const label = [name, includes, `${product.displayPrice} ${period}`, tag?.label]
    .filter(Boolean)
    .join(', ');

  return (
    <AnimatedPressable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <SelectionMark isSelected={isSelected} />
        <View style={[styles.content, !isLargeText && styles.row]}>
          <View style={styles.description}>
            <View style={styles.nameRow}>
              <AppText variant="button">{name}</AppText>
              {tag && <Tag {...tag} />}
            </View>
            <AppText variant="caption" color="textSecondary">
              {includes}
            </AppText>
          </View>
          <View style={!isLargeText && styles.price}>
            <AppText variant="button" color="gold">
              {product.displayPrice}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {period}
            </AppText>
          </View>
        </View>
      </Card>
    </AnimatedPressable>
  );
}
