import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { ConfirmProvider } from './src/components/feedback/ConfirmProvider';
import { RenderErrorBoundary } from './src/components/feedback/RenderErrorBoundary';
import { ToastProvider } from './src/components/feedback/ToastProvider';
import { useAppTheme } from './src/hooks/useAppTheme';
import { DeviceServicesContext } from './src/hooks/useDeviceServices';
import { useInitialLoad } from './src/hooks/useStorageStatus';
import { Navigation } from './src/navigation/Navigation';
import { createAppStore } from './src/store/createAppStore';

/** The props are the device services, which docs/architecture.md describes. They are read once. */
export function App({ storage, DatePicker, files, setNativeColorScheme }) {
  const [store] = useState(() => createAppStore(storage));
  const [deviceServices] = useState({
    DatePicker,
    files,
    setNativeColorScheme,
  });

  return (
    <ReduxProvider store={store}>
      <DeviceServicesContext value={deviceServices}>
        <SafeAreaProvider>
          <LoadedApp />
        </SafeAreaProvider>
      </DeviceServicesContext>
    </ReduxProvider>
  );
}

/** Renders nothing until the settings are loaded, so that the first frame has the right theme. */
function LoadedApp() {
  const isLoaded = useInitialLoad();
  const theme = useAppTheme();
  if (!isLoaded) {
    return null;
  }

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.colors.background }]}
    >
      <PaperProvider theme={theme}>
        <RenderErrorBoundary>
          <ToastProvider>
            <ConfirmProvider>
              <Navigation />
            </ConfirmProvider>
          </ToastProvider>
        </RenderErrorBoundary>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
