import { Icon } from '../../../assets/icons/Icon';
import type { IconName } from '../../../assets/icons/iconPaths';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { TextButton } from '../TextButton/TextButton';
import { styles } from './InlineNotice.style';

interface InlineNoticeProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function InlineNotice({ icon, message, action }: InlineNoticeProps) {
  return (
    <Card role="status" style={styles.notice}>
      <Icon name={icon} size={20} color="plum" />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </Card>
  );
}
