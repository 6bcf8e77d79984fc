import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '../../../navigation/types';
import { AppText } from '../../../shared/components/AppText';
import { BackHeader } from '../../../shared/components/BackHeader';
import { Card } from '../../../shared/components/Card';
import { CenteredHeading } from '../../../shared/components/CenteredHeading';
import { IconTile } from '../../../shared/components/IconTile';
import { Screen } from '../../../shared/components/Screen';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { spacing } from '../../../shared/theme';

const TOPICS = [
  { name: 'steps', icon: 'footsteps-outline' },
  { name: 'apps', icon: 'grid-outline' },
  { name: 'storage', icon: 'phone-portrait-outline' },
  { name: 'sharing', icon: 'share-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  const { privacy } = useI18n().strings.settings;
  const { isLargeText } = useTextLayout();
  return (
    <Screen header={<BackHeader title={privacy.title} onBack={() => navigation.goBack()} />}>
      <View style={styles.introduction}>
        <IconTile icon="lock-closed-outline" size={56} />
        <CenteredHeading title={privacy.headline} description={privacy.summary} />
      </View>
      {/* The cards are focusable so that a keyboard can scroll to each. */}
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} tabIndex={0}>
          <View style={styles.topicHeader}>
            {!isLargeText && <IconTile icon={icon} />}
            <AppText role="heading" variant="headline" style={styles.topicTitle}>
              {privacy[name].title}
            </AppText>
          </View>
          <AppText color="textSecondary">{privacy[name].body}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topicTitle: { flex: 1 },
});
