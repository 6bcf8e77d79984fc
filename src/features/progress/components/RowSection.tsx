import type { ReactElement } from 'react';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';

interface RowSectionProps {
  title: string;
  emptyMessage: string;
  children: ReactElement[];
}

export function RowSection({ title, emptyMessage, children }: RowSectionProps): ReactElement {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {children.length > 0 ? (
        <RowGroup>{children}</RowGroup>
      ) : (
        <Card>
          <AppText color="textSecondary">{emptyMessage}</AppText>
        </Card>
      )}
    </>
  );
}
