import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

export type TabRoutes = {
  Overview: undefined;
  PaceHeart: undefined;
};

export type StackRoutes = {
  Tabs: undefined;
  RunList: undefined;
  RunDetail: { runId: string };
  Settings: undefined;
  Unlock: undefined;
};

export const useStack = () => useNavigation<StackNavigationProp<StackRoutes>>();
