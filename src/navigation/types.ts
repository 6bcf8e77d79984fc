import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../domain/time';

export type TabParamList = {
  Today: undefined;
  Apps: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  PermissionStep: { permission: 'health' | 'motion' | 'screenTime' };
  RuleSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RuleEditor: undefined;
  SessionPicker: undefined;
  SessionReview: { appToken: string };
  ActiveSession: undefined;
  DayDetail: { date: LocalDate };
  ShareComposer: { isMilestoneShare: boolean } | undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
