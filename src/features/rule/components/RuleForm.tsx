import { useRef, type ReactElement, type ReactNode } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import {
  MINUTES_PER_UNIT_RANGE,
  STEPS_PER_UNIT_RANGE,
  type RulePreset,
} from '../../../domain/walkingRule';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { StrictConfirmationSheet } from '../../../shared/components/StrictConfirmationSheet';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useReduceMotion } from '../../../shared/hooks/useReduceMotion';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { useRuleForm } from '../hooks/useRuleForm';
import { PresetList } from './PresetList';
import { RateField } from './RateField';
import { RulePreview } from './RulePreview';

interface RuleFormProps {
  header: ReactNode;
  introduction?: ReactNode;
  onSaved?: () => void;
}

export function RuleForm({ header, introduction, onSaved }: RuleFormProps): ReactElement {
  const { rule, units } = useI18n().strings;
  const { control, preset, rate, selectPreset, saveRule, isSaving } = useRuleForm(onSaved);
  // With large text, a pinned preview would leave too little height for the form.
  const isPreviewPinned = !useTextLayout().isLargeText;
  const isMotionReduced = useReduceMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrollPendingRef = useRef(false);

  function handlePresetSelect(nextPreset: RulePreset): void {
    isScrollPendingRef.current = nextPreset === 'custom' && preset !== 'custom';
    selectPreset(nextPreset);
  }

  function scrollToCustomFields({ nativeEvent }: LayoutChangeEvent): void {
    if (!isScrollPendingRef.current) return;
    isScrollPendingRef.current = false;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  const footer = (
    <>
      {isPreviewPinned && <RulePreview rate={rate} />}
      <Button label={rule.save} isBusy={isSaving} onPress={saveRule} />
    </>
  );

  return (
    <>
      <Screen scrollViewRef={scrollViewRef} header={header} footer={footer}>
        {introduction}
        <PresetList selectedPreset={preset} onSelect={handlePresetSelect} />
        {preset === 'custom' && (
          <Card onLayout={scrollToCustomFields}>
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
