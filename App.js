import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import DialogHost from './src/components/dialog/DialogHost';
import ErrorBoundary from './src/components/layout/ErrorBoundary';
import ScreenFit from './src/components/layout/ScreenFit';
import TapShield from './src/components/ui/TapShield';
import OnlyInstance from './src/navigation/OnlyInstance';
import RootStack from './src/navigation/RootStack';
import { DAY } from './src/theme/colors';
import { FONT } from './src/theme/type';

const FONT_FILES = { [FONT.regular]: Nunito_600SemiBold, [FONT.bold]: Nunito_800ExtraBold };

preventAutoHideAsync();

export default function App() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = hasFonts || Boolean(fontError);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ScreenFit>
          {isReady && (
            <ErrorBoundary>
              <OnlyInstance>
                <DialogHost>
                  <RootStack />
                </DialogHost>
              </OnlyInstance>
            </ErrorBoundary>
          )}
          <TapShield />
        </ScreenFit>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: DAY.ground[0],
    // Otherwise a browser's forced dark mode repaints the app.
    ...Platform.select({ web: { colorScheme: 'only light' } }),
  },
});
