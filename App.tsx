import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {RootNavigator} from './src/navigation/RootNavigator';
import {DiaryProvider} from './src/screens/launch/DiaryProvider';
import {ThemeProvider} from './src/screens/launch/ThemeProvider';
import {PaywallProvider} from './src/screens/paywall/PaywallProvider';
import {TickCelebration} from './src/screens/plan/components/bucket/TickCelebration';
import type {Services} from './src/services/Services';
import {ServicesContext} from './src/services/ServicesContext';

export function App({services}: {services: Services}): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <DiaryProvider>
              <ThemeProvider>
                <PaywallProvider>
                  <RootNavigator />
                  <TickCelebration />
                </PaywallProvider>
              </ThemeProvider>
            </DiaryProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
