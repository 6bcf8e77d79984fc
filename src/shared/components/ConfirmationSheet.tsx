import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../hooks/useI18n';
import { useTextLayout } from '../hooks/useTextLayout';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { CenteredHeading } from './CenteredHeading';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface ConfirmationSheetProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** Replaces "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks for a confirmation. It is visible while mounted. */
export function ConfirmationSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  const { strings } = useI18n();
  const { isLargeText } = useTextLayout();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? strings.common.cancel} variant="plain" onPress={onCancel} />
    </>
  );

  return (
    <BottomSheet label={title} onDismiss={onCancel} footer={footer}>
      {!isLargeText && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={56} />
        </View>
      )}
      <CenteredHeading title={title} description={message} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center' },
});
