import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../../components/ui/InlineNotice/InlineNotice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNailCheckSummary } from '../useNailCheckSummary';

interface RetakeNoticeProps {
  photoId: string;
  onRetake: () => void;
}

/** Offers a retake when the nail check found too few nails, and otherwise renders nothing. */
export function RetakeNotice({ photoId, onRetake }: RetakeNoticeProps) {
  const { t } = useTranslation();
  const { outcome } = useNailCheckSummary(photoId);
  const message =
    outcome === 'none' || outcome === 'partial' ? t(`nailCheck.notices.${outcome}`) : undefined;
  useAnnouncement(message);

  return message === undefined ? null : (
    <InlineNotice
      icon="searchOff"
      message={message}
      action={{ label: t('camera.retake'), onPress: onRetake }}
    />
  );
}
