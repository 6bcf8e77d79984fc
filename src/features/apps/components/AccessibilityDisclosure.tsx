import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { spacing } from '../../../shared/theme';
import { disclosureChannel } from '../disclosureRequest';
import { DialogModal } from './DialogModal';

/**
 * The consent that Google Play requires before the accessibility settings open. It is visible while
 * a call of `presentAccessibilityDisclosure` is pending, and the back button declines it.
 */
export function AccessibilityDisclosure(): ReactElement | null {
  const { disclosure } = useI18n().strings.apps;
  const request = useStore(disclosureChannel.requestStore);
  if (request === null) return null;

  const footer = (
    <>
      <Button label={disclosure.accept} onPress={() => request.resolve(true)} />
      <Button label={disclosure.decline} variant="plain" onPress={() => request.resolve(false)} />
    </>
  );

  return (
    <DialogModal label={disclosure.title} onDismiss={() => request.resolve(false)}>
      <Screen footer={footer}>
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            {disclosure.title}
          </AppText>
          <AppText color="textSecondary">{disclosure.introduction}</AppText>
        </View>
        <Card style={styles.card}>
          <DisclosureItem
            icon="eye-outline"
            title={disclosure.readsTitle}
            message={disclosure.readsMessage}
          />
          <DisclosureItem
            icon="eye-off-outline"
            title={disclosure.ignoresTitle}
            message={disclosure.ignoresMessage}
          />
          <DisclosureItem
            icon="phone-portrait-outline"
            title={disclosure.privacyTitle}
            message={disclosure.privacyMessage}
          />
        </Card>
        <Notice tone="accent" icon="toggle-outline" message={disclosure.nextStep} />
        <Notice icon="help-circle-outline" message={disclosure.restrictedHint} />
      </Screen>
    </DialogModal>
  );
}

interface DisclosureItemProps {
  icon: IconName;
  title: string;
  message: string;
}

function DisclosureItem({ icon, title, message }: DisclosureItemProps): ReactElement {
  const { isLargeText } = useTextLayout();
  return (
    <View accessible tabIndex={0} style={styles.item}>
      {!isLargeText && <IconTile icon={icon} />}
      <View style={styles.itemText}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginTop: spacing.lg, padding: spacing.xs },
  card: { gap: spacing.lg },
  item: { flexDirection: 'row', gap: spacing.md },
  itemText: { flex: 1 },
});
