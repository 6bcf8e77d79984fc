import type { ReactElement } from 'react';

import { AppRow } from '../../../shared/components/AppRow';
import { Icon } from '../../../shared/components/Icon';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Touchable } from '../../../shared/components/Touchable';

interface SessionAppSectionProps {
  title: string;
  appTokens: string[];
  onSelect: (appToken: string) => void;
}

export function SessionAppSection({
  title,
  appTokens,
  onSelect,
}: SessionAppSectionProps): ReactElement | null {
  if (appTokens.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <RowGroup>
        {appTokens.map((appToken) => (
          <Touchable key={appToken} onPress={() => onSelect(appToken)}>
            <AppRow appToken={appToken}>
              <Icon name="chevron-forward" color="textSecondary" size={18} />
            </AppRow>
          </Touchable>
        ))}
      </RowGroup>
    </>
  );
}
