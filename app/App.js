import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import './src/core/i18n.js';
import { HouseLook } from './src/components/atoms/HouseLook.jsx';
import { AppFrame } from './src/navigation/AppFrame.jsx';
import { RootStack } from './src/navigation/RootStack.jsx';

export default function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <HouseLook>
          <StatusBar style="light" />
          <AppFrame>
            <RootStack />
          </AppFrame>
        </HouseLook>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
