import { useTranslation } from 'react-i18next';

import { useAppServices } from '../../../store';
import { Button } from '../../ui/Button/Button';
import { EmptyState } from '../../ui/EmptyState/EmptyState';

/** Shown in place of the designs when the device's storage could not be read. */
export function LoadFailure() {
  const { t } = useTranslation();
  const { designs } = useAppServices();
  return (
    <EmptyState icon="alert" {...t('design.loadFailed', { returnObjects: true })}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={designs.loadDesigns}
      />
    </EmptyState>
  );
}
