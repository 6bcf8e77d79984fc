import type { ReactElement } from 'react';

import { useI18n } from '../hooks/useI18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function QueryErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { strings } = useI18n();
  const { title, body } = strings.progress.loadError;
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={body}>
      <Button variant="secondary" label={strings.common.retry} onPress={onRetry} />
    </EmptyState>
  );
}
