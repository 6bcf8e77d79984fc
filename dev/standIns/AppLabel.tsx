import type { ReactElement } from 'react';

import { AppIdentity } from '../../src/shared/components/AppIdentity';
import { useI18n } from '../../src/shared/hooks/useI18n';
import type { AppLabelProps } from '../../src/shared/platformComponents';
import { findPreviewApp } from '../simulator/previewApps';

export function AppLabel({ appToken }: AppLabelProps): ReactElement {
  const { strings } = useI18n();
  const app = findPreviewApp(appToken);
  return (
    <AppIdentity name={app?.name ?? strings.common.unknownApp} iconUri={app?.iconUri ?? null} />
  );
}
