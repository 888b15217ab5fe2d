import { preventAutoHideAsync } from 'expo-splash-screen';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import DialogHost from './src/components/dialog/DialogHost';
import ErrorBoundary from './src/components/layout/ErrorBoundary';
import TapShield from './src/components/ui/TapShield';
import RootStack from './src/navigation/RootStack';
import useLaunch from './src/navigation/useLaunch';
import { DAY } from './src/theme/colors';

preventAutoHideAsync();

export default function App() {
  const isReady = useLaunch();

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          <DialogHost>{isReady && <RootStack />}</DialogHost>
        </ErrorBoundary>
        <TapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: DAY.ground[0] },
});
