import { useTranslation } from 'react-i18next';

import { useAppServices, useEntitlementStore, useIsOnline } from '../../../store';
import { InlineNotice } from '../../ui/InlineNotice/InlineNotice';

/** Renders nothing while the server is reachable. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  const { entitlement } = useAppServices();
  const isOnline = useIsOnline();
  const hasSyncFailed = useEntitlementStore(state => state.hasSyncFailed);

  if (!isOnline) {
    return <InlineNotice icon="offline" message={t('connection.offline')} />;
  }
  return hasSyncFailed ? (
    <InlineNotice
      icon="offline"
      message={t('connection.unreachable')}
      action={{ label: t('common.retry'), onPress: () => entitlement.refreshEntitlement() }}
    />
  ) : null;
}
