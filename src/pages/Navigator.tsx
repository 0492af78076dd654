import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { IconButton } from '../components/Button';
import { Icon, type IconName } from '../components/Icon';
import { Inert } from '../components/Inert';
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

function ScreenLayer({ children }: { children: ReactNode }) {
  return (
    <Inert when={!useIsFocused()} style={{ flex: 1 }}>
      {children}
    </Inert>
  );
}

const screenLayout = ({ children }: { children: ReactNode }) => <ScreenLayer>{children}</ScreenLayer>;

function Tabs() {
  const { colors } = useTheme();
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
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
        screenLayout={screenLayout}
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
