import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useI18n } from '../hooks/useI18n';

export function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { strings } = useI18n();
  return (
    <Screen footer={<Button label={strings.common.retry} onPress={onRetry} />}>
      <EmptyState icon="alert-circle-outline" tone="warning" {...strings.errors.crash} />
    </Screen>
  );
}
