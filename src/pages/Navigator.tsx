import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
  useRoute,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { IconButton } from '../components/controls/Button';
import { Inert } from '../components/layout/Inert';
import { distanceTitle } from '../modules/format/bests';
import { t } from '../modules/format/words';
import { DistancePage } from './bests/DistancePage';
import type { StackScreens } from './navigation';
import { Boundary } from './parts/Boundary';
import { NoticeKeeper, PassingNotice } from './parts/PassingNotice';
import { PrivacyPage } from './privacy/PrivacyPage';
import { BuildUpPage } from './race/BuildUpPage';
import { EditRacePage } from './race/EditRacePage';
import { ReviewPage } from './review/ReviewPage';
import { AssignRoutePage } from './routes/AssignRoutePage';
import { EditRoutePage } from './routes/EditRoutePage';
import { MergeRoutePage } from './routes/MergeRoutePage';
import { RouteDetailPage } from './routes/RouteDetailPage';
import { RunDetailPage } from './runDetail/RunDetailPage';
import { AddDistancePage } from './runEdit/AddDistancePage';
import { EditRunPage } from './runEdit/EditRunPage';
import { TrimPage } from './runEdit/TrimPage';
import { RunListPage } from './runList/RunListPage';
import { SettingsPage } from './settings/SettingsPage';
import { EditShoePage } from './shoes/EditShoePage';
import { Tabs } from './Tabs';
import { UnlockPage } from './unlock/UnlockPage';

const Stack = createStackNavigator<StackScreens>();

function ScreenLayer({ children }: { children: ReactNode }) {
  const { name } = useRoute();
  return (
    <Inert when={!useIsFocused()} style={{ flex: 1 }}>
      <Boundary>{children}</Boundary>
      {name !== 'Tabs' && <PassingNotice />}
    </Inert>
  );
}

const screenLayout = ({ children }: { children: ReactNode }) => <ScreenLayer>{children}</ScreenLayer>;

export function Navigator({ isDark }: { isDark: boolean }) {
  const container = useNavigationContainerRef<StackScreens>();
  const { colors, space, type } = useTheme();
  const { accent, background, card, separator, text } = colors;
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: accent, notification: accent, background, card, border: separator, text },
  };
  return (
    <NavigationContainer ref={container} theme={theme} documentTitle={{ enabled: false }}>
      <NoticeKeeper navigation={container} />
      <Stack.Navigator
        screenLayout={screenLayout}
        screenListeners={{ blur: () => Keyboard.dismiss() }}
        // A browser gives a detached screen no size, and a list's rows that are still mounting then measure as zero.
        detachInactiveScreens={Platform.OS !== 'web'}
        screenOptions={({ navigation }) => ({
          // After a swipe back that a form prevents, the stack would bring the keyboard back over its question.
          keyboardHandlingEnabled: false,
          cardStyle: { flex: 1 },
          headerTitleAlign: 'center',
          headerShadowVisible: false,
          headerStyle: { backgroundColor: background },
          headerLeftContainerStyle: { paddingLeft: space.xs },
          headerRightContainerStyle: { paddingRight: space.md },
          headerLeft: () => <IconButton icon="back" label={t('Back')} onPress={() => navigation.goBack()} />,
        })}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        <Stack.Screen
          name="RunList"
          component={RunListPage}
          options={({ route }) => ({ title: route.params?.title ?? t('Runs') })}
        />
        <Stack.Screen
          name="RunDetail"
          component={RunDetailPage}
          options={{ title: '', headerTitleStyle: type.callout }}
        />
        <Stack.Screen name="EditRun" component={EditRunPage} options={{ title: t('Edit run') }} />
        <Stack.Screen name="Trim" component={TrimPage} options={{ title: t('Trim') }} />
        <Stack.Screen name="AddDistance" component={AddDistancePage} options={{ title: t('Add its distance') }} />
        <Stack.Screen
          name="Distance"
          component={DistancePage}
          options={({ route }) => ({ title: distanceTitle(route.params.distance) })}
        />
        <Stack.Screen name="RouteDetail" component={RouteDetailPage} options={{ title: t('Route') }} />
        <Stack.Screen name="EditRoute" component={EditRoutePage} options={{ title: t('Edit route') }} />
        <Stack.Screen name="AssignRoute" component={AssignRoutePage} options={{ title: t('Assign to route') }} />
        <Stack.Screen name="MergeRoute" component={MergeRoutePage} options={{ title: t('Merge with') }} />
        <Stack.Screen
          name="EditShoe"
          component={EditShoePage}
          options={({ route }) => ({ title: route.params ? t('Shoe') : t('New shoe') })}
        />
        <Stack.Screen name="EditRace" component={EditRacePage} options={{ title: t('Next race') }} />
        <Stack.Screen name="BuildUp" component={BuildUpPage} options={{ title: t('Build-up') }} />
        <Stack.Screen name="Review" component={ReviewPage} options={{ title: t('Year in review') }} />
        <Stack.Screen name="Settings" component={SettingsPage} options={{ title: t('Settings') }} />
        <Stack.Screen name="Privacy" component={PrivacyPage} options={{ title: t('Privacy policy') }} />
        <Stack.Screen
          name="Unlock"
          component={UnlockPage}
          options={({ navigation }) => ({
            title: '',
            presentation: 'modal',
            headerLeft: () => <IconButton icon="close" label={t('Close')} onPress={() => navigation.goBack()} />,
          })}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
