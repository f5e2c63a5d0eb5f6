import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CreditIcon } from '../../../assets/icons/CreditIcon';
import { useBalanceText } from '../../../hooks/useBalanceText';
import { useBalance } from '../../../store';
import { AnimatedPressable } from '../AnimatedPressable/AnimatedPressable';
import { AppText } from '../AppText/AppText';
import { styles } from './BalanceBadge.style';

/** Without `onPress` the badge is a read-only label. */
export function BalanceBadge({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const { total } = useBalance();
  const { primary, secondary } = useBalanceText();
  const label = t('balance.label', { balance: secondary ? `${primary} + ${secondary}` : primary });
  const content = (
    <>
      <CreditIcon size={24} />
      <AppText variant="button" color="gold" style={styles.count}>
        {total}
      </AppText>
    </>
  );

  return onPress ? (
    <AnimatedPressable
      aria-label={label}
      accessibilityHint={t('balance.hint')}
      onPress={onPress}
      style={styles.badge}
    >
      {content}
    </AnimatedPressable>
  ) : (
    <View accessible aria-label={label} style={styles.badge}>
      {content}
    </View>
  );
}
