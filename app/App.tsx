import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './components/DialogHost';
import { DirectionFrame } from './components/DirectionFrame';
import { ToastHost } from './components/ToastHost';
import { useIsRtl } from './hooks/useIsRtl';
import { makeStyles } from './hooks/useTheme';
import { Navigator } from './screens/Navigator';
import { restoreDevice } from './services/account';
import { persistOptions, queryClient } from './services/queryClient';

function Shell(): ReactElement {
  const styles = useStyles();
  const restoringCache = useIsRestoring();
  const [deviceRestored, setDeviceRestored] = useState(false);

  useEffect(() => {
    void restoreDevice().finally(() => setDeviceRestored(true));
  }, []);

  return (
    <DirectionFrame rightToLeft={useIsRtl()} style={styles.shell}>
      <StatusBar style="auto" />
      {deviceRestored && !restoringCache && <Navigator />}
      <ToastHost />
      <DialogHost />
    </DirectionFrame>
  );
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={() => void queryClient.invalidateQueries()}
        >
          <Shell />
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({ shell: { flex: 1, backgroundColor: colors.page } }));
