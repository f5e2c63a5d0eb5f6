import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { DialogOptions } from '../../../hooks/useFeedback';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { GradientFill } from '../../ui/GradientFill/GradientFill';
import { IconBadge } from '../../ui/IconBadge/IconBadge';
import { TextButton } from '../../ui/TextButton/TextButton';
import { styles } from './AlertDialog.style';

interface AlertDialogProps extends DialogOptions {
  onClose: () => void;
}

export function AlertDialog({
  icon,
  tone,
  title,
  message,
  actions = [],
  dismissLabel,
  onClose,
}: AlertDialogProps) {
  const { t } = useTranslation();
  const mainVariant = actions[0]?.isDestructive ? 'danger' : 'primary';
  return (
    <View style={styles.dialog}>
      <GradientFill name="panel" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <IconBadge icon={icon} tone={tone} style={styles.badge} />
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
        {actions.map(({ label, onPress }, index) => (
          <Button
            key={label}
            label={label}
            variant={index === 0 ? mainVariant : 'secondary'}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
        {actions.length > 0 ? (
          <TextButton label={dismissLabel ?? t('common.cancel')} onPress={onClose} />
        ) : (
          <Button label={dismissLabel ?? t('common.ok')} onPress={onClose} />
        )}
      </ScrollView>
    </View>
  );
}
