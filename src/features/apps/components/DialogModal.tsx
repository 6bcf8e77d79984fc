import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';

import { useReduceMotion } from '../../../shared/hooks/useReduceMotion';
import { useTheme } from '../../../shared/hooks/useTheme';

interface DialogModalProps {
  /** The accessibility label of the dialog. */
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Presents a Screen above the navigator. It is visible while mounted. */
export function DialogModal({ label, onDismiss, children }: DialogModalProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();

  // An edge-to-edge Android window does not resize for the keyboard.
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      presentationStyle="pageSheet"
      animationType={isMotionReduced ? 'none' : 'slide'}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
