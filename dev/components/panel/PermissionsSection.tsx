import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PermissionKind, PermissionStatus } from '../../../src/domain/permissions';
import { AppText } from '../../../src/shared/components/AppText';
import { SegmentedControl } from '../../../src/shared/components/SegmentedControl';
import { useSimulator } from '../../simulator/useSimulator';
import { PanelSection } from './PanelSection';

const PERMISSIONS: { kind: PermissionKind; label: string }[] = [
  { kind: 'health', label: 'Health' },
  { kind: 'motion', label: 'Motion' },
  { kind: 'screenTime', label: 'App blocking' },
  { kind: 'notifications', label: 'Notifications' },
];

const STATUS_OPTIONS: { value: PermissionStatus; label: string }[] = [
  { value: 'notRequested', label: 'Not asked' },
  { value: 'granted', label: 'On' },
  { value: 'denied', label: 'Off' },
  { value: 'permanentlyDenied', label: 'Never' },
];

const ANSWER_LABEL = 'When Stridejar asks';
const ANSWER_OPTIONS = [
  { value: 'allow', label: 'Allow' },
  { value: 'deny', label: 'Deny' },
];

export function PermissionsSection(): ReactElement {
  const simulator = useSimulator();

  return (
    <PanelSection title="Permissions">
      {PERMISSIONS.map(({ kind, label }) => (
        <View key={kind}>
          <AppText variant="caption">{label}</AppText>
          <SegmentedControl
            label={label}
            options={STATUS_OPTIONS}
            value={simulator.device.state.permissions[kind]}
            onChange={(status) =>
              void simulator.runAction(() => simulator.setPermission(kind, status))
            }
          />
        </View>
      ))}
      <View>
        <AppText variant="caption">{ANSWER_LABEL}</AppText>
        <SegmentedControl
          label={ANSWER_LABEL}
          options={ANSWER_OPTIONS}
          value={simulator.deniesPermissionRequests ? 'deny' : 'allow'}
          onChange={(answer) =>
            void simulator.runAction(() => simulator.setDeniesPermissionRequests(answer === 'deny'))
          }
        />
      </View>
    </PanelSection>
  );
}
