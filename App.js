import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AdaptersContext } from './src/context/AdaptersContext';
import { ReducedMotionProvider } from './src/context/ReducedMotionContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppErrorScreen } from './src/screens/AppError/AppErrorScreen';
import { palettes } from './src/theme/palettes';

export default function App({ adapters }) {
  // Only what the error screen itself needs is outside the boundary.
  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={AppErrorScreen}>
          <GestureHandlerRootView style={styles.root}>
            <ReducedMotionProvider>
              <ServicesProvider>
                <RootNavigator />
              </ServicesProvider>
            </ReducedMotionProvider>
          </GestureHandlerRootView>
        </ErrorBoundary>
      </SafeAreaProvider>
    </AdaptersContext>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: palettes.dark.background, flex: 1 },
});
