import type { ReactElement } from 'react';

import { getProtectedTokens, type ProtectionSelection } from '../../../domain/selection';
import { AppRow } from '../../../shared/components/AppRow';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useI18n } from '../../../shared/hooks/useI18n';
import { BlockStatus } from './BlockStatus';
import { SelectionCounts } from './SelectionCounts';

export function SelectionOverview({ selection }: { selection: ProtectionSelection }): ReactElement {
  const { apps } = useI18n().strings;
  const appTokens = getProtectedTokens(selection);

  return (
    <>
      <SelectionCounts selection={selection} />
      <Notice message={apps.note} />
      {appTokens.length > 0 && (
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
      )}
    </>
  );
}
