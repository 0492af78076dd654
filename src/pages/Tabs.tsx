import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { Activity, useEffect, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '../components/text/Icon';
import { t } from '../modules/format/words';
import { useStores } from '../stores/useStores';
import { BestsRoutesPage } from './bests/BestsRoutesPage';
import { FormPage } from './form/FormPage';
import { HabitsPage } from './habits/HabitsPage';
import { useStack, type TabScreens } from './navigation';
import { OverviewPage } from './overview/OverviewPage';
import { PaceHeartPage } from './paceHeart/PaceHeartPage';
import { Boundary } from './parts/Boundary';
import { PassingNotice } from './parts/PassingNotice';
import { whyRunIsGone } from './parts/whyRunIsGone';

const Tab = createBottomTabNavigator<TabScreens>();

const LEAST_TAB_WIDTH = 44;

/** Roughly, with its padding. Japanese letters are twice as wide. */
const labelWidthOf = (title: string) => 12 + 5.4 * title.replace(/[\u3000-\u9fff]/g, '..').length;

const tabOptions = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? 'accent' : 'secondary'} />,
  // Five equal tabs would cut the long titles short on a narrow phone.
  tabBarItemStyle: { flexGrow: 1, flexBasis: Math.max(LEAST_TAB_WIDTH, labelWidthOf(title)) },
});

/** A tab out of sight keeps its state but hears of no change, so the pass does not make it render. */
function TabLayer({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isChosen = useNavigationState(({ routes, index }) => routes[index].key === key);
  return (
    <Activity mode={isChosen ? 'visible' : 'hidden'}>
      <Boundary>{children}</Boundary>
      <PassingNotice isAboveTabs />
    </Activity>
  );
}

const tabLayout = ({ children }: { children: ReactNode }) => <TabLayer>{children}</TabLayer>;

/** Opens the run of a tapped notification, also the one that launched the app. */
const TapOpener = observer(function TapOpener() {
  const { notifications, recordings, runs, notices, sync } = useStores();
  const stack = useStack();
  const runId = notifications.tappedRunId;
  // After a purge, the run is there only once the sync has ended.
  const isReady = runId !== null && (runs.find(runId) !== null || sync.finishedCount > 0);
  useEffect(() => {
    if (!isReady) return;
    notifications.clearTap();
    if (runs.findVisible(runId)) stack.push('RunDetail', { runId });
    else notices.show(whyRunIsGone({ recordings, runs }, runId), () => !runs.findVisible(runId));
  }, [isReady, runId, notifications, recordings, runs, notices, stack]);
  return null;
});

export function Tabs() {
  const { colors } = useTheme();
  return (
    <>
      <TapOpener />
      <Tab.Navigator
        screenLayout={tabLayout}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.secondary,
          tabBarLabelPosition: 'below-icon',
        }}
      >
        <Tab.Screen name="Overview" component={OverviewPage} options={tabOptions(t('Overview'), 'bars')} />
        <Tab.Screen name="PaceHeart" component={PaceHeartPage} options={tabOptions(t('Pace & Heart'), 'heart')} />
        <Tab.Screen name="Form" component={FormPage} options={tabOptions(t('Form'), 'pulse')} />
        <Tab.Screen name="BestsRoutes" component={BestsRoutesPage} options={tabOptions(t('Bests & Routes'), 'medal')} />
        <Tab.Screen name="Habits" component={HabitsPage} options={tabOptions(t('Habits'), 'calendar')} />
      </Tab.Navigator>
    </>
  );
}
