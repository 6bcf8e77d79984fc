import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { SheetHeader } from '../../../shared/components/SheetHeader';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useToast } from '../../../shared/hooks/useToast';
import { RuleForm } from '../components/RuleForm';

export function RuleEditorScreen({ navigation }: RootScreenProps<'RuleEditor'>): ReactElement {
  const { rule } = useI18n().strings;
  const showToast = useToast();

  function handleSaved(): void {
    showToast(rule.saved, 'success');
    // The user can dismiss the sheet while the save is pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <RuleForm
      header={<SheetHeader title={rule.editorTitle} onCancel={() => navigation.goBack()} />}
      onSaved={handleSaved}
    />
  );
}
