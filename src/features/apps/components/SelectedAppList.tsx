import type { ReactElement } from 'react';

import { AppRow } from '../../../shared/components/AppRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useI18n } from '../../../shared/hooks/useI18n';
import { BlockStatus } from './BlockStatus';

export function SelectedAppList({ appTokens }: { appTokens: string[] }): ReactElement | null {
  const { apps } = useI18n().strings;

  if (appTokens.length === 0) return null;
  return (
    <>
      <SectionLabel>{apps.listTitle}</SectionLabel>
      <RowGroup>
        {appTokens.map((appToken) => (
          <AppRow key={appToken} appToken={appToken}>
            <BlockStatus appToken={appToken} />
          </AppRow>
        ))}
      </RowGroup>
    </>
  );
}
