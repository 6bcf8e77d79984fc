import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { PermissionStepScreen } from '../features/onboarding/screens/PermissionStepScreen';
import { WelcomeScreen } from '../features/onboarding/screens/WelcomeScreen';
import { DayDetailScreen } from '../features/progress/screens/DayDetailScreen';
import { RuleEditorScreen } from '../features/rule/screens/RuleEditorScreen';
import { RuleSetupScreen } from '../features/rule/screens/RuleSetupScreen';
import { ActiveSessionScreen } from '../features/session/screens/ActiveSessionScreen';
import { SessionPickerScreen } from '../features/session/screens/SessionPickerScreen';
import { SessionReviewScreen } from '../features/session/screens/SessionReviewScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { ShareComposerScreen } from '../features/share/screens/ShareComposerScreen';
import { useAppState } from '../shared/hooks/useAppState';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useDeepLinks } from './useDeepLinks';
import { useNavigationTheme } from './useNavigationTheme';
import { useSessionEndNavigation } from './useSessionEndNavigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const onboardingDone = useAppState((state) => state.settings.onboardingDone);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigationRef, isReady);
  useSessionEndNavigation(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="DayDetail" component={DayDetailScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Group screenOptions={{ presentation: 'modal' }}>
              <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
              <Stack.Screen name="ShareComposer" component={ShareComposerScreen} />
              <Stack.Screen name="SessionPicker" component={SessionPickerScreen} />
              <Stack.Screen name="SessionReview" component={SessionReviewScreen} />
              <Stack.Screen name="ActiveSession" component={ActiveSessionScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="PermissionStep" component={PermissionStepScreen} />
            {/* From iOS 26, the back swipe starts anywhere and competes with the sliders. */}
            <Stack.Screen
              name="RuleSetup"
              component={RuleSetupScreen}
              options={{ fullScreenGestureEnabled: false }}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
