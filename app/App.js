import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { HouseLook } from './src/components/atoms/HouseLook.jsx';
import { i18n } from './src/core/i18n.js';
import { AppFrame } from './src/navigation/AppFrame.jsx';
import { RootStack } from './src/navigation/RootStack.jsx';
import { GestureRoot } from './src/services/device/swipes';
import { layout } from './src/styles/layout.js';

export default function App() {
  return (
    <GestureRoot style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <HouseLook>
            <StatusBar style="light" />
            <AppFrame>
              <RootStack />
            </AppFrame>
          </HouseLook>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
