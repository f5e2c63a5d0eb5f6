import type { ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button/Button';
import { EmptyState } from '../ui/EmptyState/EmptyState';
import { Screen } from '../ui/Screen/Screen';

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="alert" title={t('renderError.title')} message={t('renderError.message')}>
        <Button label={t('renderError.action')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}

/** Resetting it remounts the navigator, which starts again from Home. */
export function ErrorBoundary({ children }: { children: ReactNode }) {
  return <ReactErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ReactErrorBoundary>;
}
