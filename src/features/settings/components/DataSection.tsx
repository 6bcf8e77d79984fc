import type { ReactElement } from 'react';

import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { ExportRow } from './ExportRow';
import { ResetRow } from './ResetRow';

export function DataSection({ onOpenPrivacy }: { onOpenPrivacy: () => void }): ReactElement {
  const services = useAppServices();
  const { data, privacy } = useI18n().strings.settings;

  return (
    <>
      <SectionLabel>{data.title}</SectionLabel>
      <RowGroup>
        <SettingsRow icon="lock-closed-outline" label={privacy.title} onPress={onOpenPrivacy} />
        <ExportRow
          icon="archive-outline"
          label={data.exportBackup}
          description={data.exportBackupHint}
          onExport={services.exportBackup}
        />
        <ExportRow
          icon="document-text-outline"
          label={data.exportHistory}
          description={data.exportHistoryHint}
          onExport={services.exportHistoryCsv}
        />
      </RowGroup>
      <RowGroup>
        <ResetRow />
      </RowGroup>
    </>
  );
}
