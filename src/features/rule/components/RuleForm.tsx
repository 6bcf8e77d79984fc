import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { MINUTES_PER_UNIT_RANGE, STEPS_PER_UNIT_RANGE } from '../../../domain/walkingRule';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { StrictConfirmationSheet } from '../../../shared/components/StrictConfirmationSheet';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useRuleForm } from '../hooks/useRuleForm';
import { PresetList } from './PresetList';
import { RateField } from './RateField';
import { RulePreview } from './RulePreview';

/** Above this font scale, a pinned preview would leave too little height for the form. */
const MAX_PINNED_PREVIEW_FONT_SCALE = 1.3;

interface RuleFormProps {
  header: ReactNode;
  introduction?: ReactNode;
  onSaved?: () => void;
}

export function RuleForm({ header, introduction, onSaved }: RuleFormProps): ReactElement {
  const { rule, units } = useI18n().strings;
  const { control, preset, rate, selectPreset, saveRule, isSaving } = useRuleForm(onSaved);
  const isPreviewPinned = useWindowDimensions().fontScale <= MAX_PINNED_PREVIEW_FONT_SCALE;

  const footer = (
    <>
      {isPreviewPinned && <RulePreview rate={rate} />}
      <Button label={rule.save} isBusy={isSaving} onPress={saveRule} />
    </>
  );

  return (
    <>
      <Screen header={header} footer={footer}>
        {introduction}
        <PresetList selectedPreset={preset} onSelect={selectPreset} />
        {preset === 'custom' && (
          <Card>
            <RateField
              control={control}
              name="stepsPerUnit"
              range={STEPS_PER_UNIT_RANGE}
              formatValue={units.steps}
            />
            <RateField
              control={control}
              name="minutesPerUnit"
              range={MINUTES_PER_UNIT_RANGE}
              formatValue={units.minutes}
            />
          </Card>
        )}
        {!isPreviewPinned && <RulePreview rate={rate} />}
        <Notice message={rule.pastCreditsNote} />
      </Screen>
      <StrictConfirmationSheet changes={['loosenRule']} />
    </>
  );
}
