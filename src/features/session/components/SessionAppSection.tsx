import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppRow } from '../../../shared/components/AppRow';
import { Icon } from '../../../shared/components/Icon';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Touchable } from '../../../shared/components/Touchable';

/**
 * React Native builds a group's label from its UIKit subviews, which omits the SwiftUI label of an
 * iOS token. Without the group, VoiceOver focuses that label itself.
 */
const IS_ROW_ACCESSIBILITY_GROUP = Platform.OS !== 'ios';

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
          <Touchable
            key={appToken}
            accessible={IS_ROW_ACCESSIBILITY_GROUP}
            onPress={() => onSelect(appToken)}
          >
            <AppRow appToken={appToken}>
              <Icon name="chevron-forward" color="textSecondary" size={18} />
            </AppRow>
          </Touchable>
        ))}
      </RowGroup>
    </>
  );
}
