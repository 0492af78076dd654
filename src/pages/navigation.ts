import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import { useEffect, useEffectEvent } from 'react';
import type { PeriodUnit, RunScope } from '../interfaces/analysis';
import type { News } from '../interfaces/problems';
import type { DayRange, Run } from '../interfaces/run';
import type { BestDistance } from '../interfaces/summary';
import { formatPeriod } from '../modules/format/dates';
import { useStores } from '../stores/useStores';

export type TabScreens = {
  Overview: undefined;
  PaceHeart: undefined;
  Form: undefined;
  BestsRoutes: undefined;
  Habits: undefined;
};

export type StackScreens = {
  Tabs: undefined;
  RunList: { title: string; scope: RunScope } | undefined;
  RunDetail: { runId: string };
  EditRun: { runId: string };
  Trim: { runId: string };
  AddDistance: { runId: string };
  Distance: { distance: BestDistance };
  RouteDetail: { number: number };
  EditRoute: { number: number };
  AssignRoute: { runId: string };
  MergeRoute: { number: number };
  EditShoe: { shoeId: number } | undefined;
  EditRace: { isNew: true } | undefined;
  BuildUp: { runId: string };
  Review: { year: number };
  Settings: undefined;
  Privacy: undefined;
  Unlock: undefined;
};

export type PageProps<Name extends keyof StackScreens> = StackScreenProps<StackScreens, Name>;

export const useStack = () => useNavigation<StackNavigationProp<StackScreens>>();

export function useOpenRun(): (run: Run) => void {
  const stack = useStack();
  // From one run's page, `navigate` would only change that page's run.
  const isOnRun = useRoute().name === 'RunDetail';
  return ({ id: runId }) => (isOnRun ? stack.push('RunDetail', { runId }) : stack.navigate('RunDetail', { runId }));
}

export function useOpenDays(): (days: DayRange, title: string) => void {
  const stack = useStack();
  return ({ from, to }, title) => stack.navigate('RunList', { title, scope: { days: { from, to } } });
}

export function useOpenPeriod(): (days: DayRange, unit: PeriodUnit) => void {
  const openDays = useOpenDays();
  return (days, unit) => openDays(days, formatPeriod(days, unit));
}

/** Takes this screen off the stack once what it shows is gone, also from under another, and says why. */
export function useClosesWhenGone(isGone: boolean, reason: News | null): void {
  const { notices } = useStores();
  const stack = useStack();
  const { key } = useRoute();
  const tellWhy = useEffectEvent(() => reason && notices.show(reason));
  useEffect(() => {
    if (!isGone) return;
    tellWhy();
    stack.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isGone, stack, key]);
}
