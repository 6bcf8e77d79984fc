import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import type { TabScreenProps } from '../../../navigation/types';
import { IconButton } from '../../../shared/components/IconButton';
import { TabScreen } from '../../../shared/components/TabScreen';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { BalanceCard } from '../components/BalanceCard';
import { PermissionCards } from '../components/PermissionCards';
import { StartSessionButton } from '../components/StartSessionButton';
import { StatusBanners } from '../components/StatusBanners';
import { StepsCard } from '../components/StepsCard';
import { StreakCard } from '../components/StreakCard';
import { useStepRefresh } from '../hooks/useStepRefresh';

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  const { strings } = useI18n();
  const { colors } = useTheme();
  const { refreshSteps, isRefreshing } = useStepRefresh();

  return (
    <TabScreen
      title={strings.common.tabs.today}
      headerAction={
        <IconButton
          icon="share-outline"
          label={strings.today.shareProgress}
          onPress={() => navigation.navigate('ShareComposer')}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshSteps}
          tintColor={colors.accent}
          colors={[colors.accentFill]}
        />
      }
      footer={<StartSessionButton onNavigate={(routeName) => navigation.navigate(routeName)} />}
    >
      <StatusBanners onOpenApps={() => navigation.navigate('Apps')} />
      <BalanceCard onEditRule={() => navigation.navigate('RuleEditor')} />
      <PermissionCards />
      <StepsCard
        onShareMilestone={() => navigation.navigate('ShareComposer', { isMilestoneShare: true })}
      />
      <StreakCard />
    </TabScreen>
  );
}
