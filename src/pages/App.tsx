import { observer } from 'mobx-react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { Ground } from '../components/layout/Screen';
import { darkTheme, lightTheme } from '../components/theme';
import type { RootStore } from '../stores/RootStore';
import { StoresContext } from '../stores/useStores';
import { Navigator } from './Navigator';
import { OnboardingPage } from './onboarding/OnboardingPage';
import { Boundary } from './parts/Boundary';

export const App = observer(function App({ stores }: { stores: RootStore }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <StoresContext value={stores}>
      <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <Ground>
              <Boundary>
                {stores.stage === 'onboarding' && <OnboardingPage />}
                {stores.stage === 'ready' && <Navigator isDark={isDark} />}
              </Boundary>
            </Ground>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </StoresContext>
  );
});
