import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'styled-components/native';
import { IconButton } from '../components/Button';
import { Icon, type IconName } from '../components/Icon';
import { OverviewPage } from './OverviewPage';
import { PaceHeartPage } from './PaceHeartPage';
import type { StackRoutes, TabRoutes } from './routes';
import { RunDetailPage } from './RunDetailPage';
import { RunListPage } from './RunListPage';
import { SettingsPage } from './SettingsPage';
import { UnlockPage } from './UnlockPage';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createStackNavigator<StackRoutes>();

const tabOptions = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? 'accent' : 'secondary'} />,
});

function Tabs() {
  const { colors } = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
      }}
    >
      <Tab.Screen name="Overview" component={OverviewPage} options={tabOptions('Overview', 'bars')} />
      <Tab.Screen name="PaceHeart" component={PaceHeartPage} options={tabOptions('Pace & Heart', 'heart')} />
    </Tab.Navigator>
  );
}

export function Navigator({ isDark }: { isDark: boolean }) {
  const { colors, space } = useTheme();
  const { accent, background, card, separator, text } = colors;
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: accent, notification: accent, background, card, border: separator, text },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={({ navigation }) => ({
          cardStyle: { flex: 1 },
          headerTitleAlign: 'center',
          headerShadowVisible: false,
          headerStyle: { backgroundColor: background },
          headerLeftContainerStyle: { paddingLeft: space.xs },
          headerLeft: () => <IconButton icon="back" label="Back" onPress={() => navigation.goBack()} />,
        })}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        <Stack.Screen name="RunList" component={RunListPage} options={{ title: 'Runs' }} />
        <Stack.Screen name="RunDetail" component={RunDetailPage} options={{ title: 'Run' }} />
        <Stack.Screen name="Settings" component={SettingsPage} />
        <Stack.Screen
          name="Unlock"
          component={UnlockPage}
          options={({ navigation }) => ({
            presentation: 'modal',
            headerLeft: () => <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />,
          })}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
