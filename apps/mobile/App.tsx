import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard, LoadingView, ToastHost } from './src/components/common';
import { useConnectionWatch } from './src/hooks/useConnectionWatch';
import './src/i18n';
import { RootStack } from './src/navigation/RootStack';
import { persistOptions } from './src/services/offlineCache';
import { queryClient } from './src/services/queryClient';
import { useSession } from './src/store/session';
import { fontFiles } from './src/styles/fonts';
import { layout } from './src/styles/theme';

export default function App() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const sessionRead = useSession((session) => session.isRead);
  useConnectionWatch();

  // With no fonts the system's own are used, which is better than no app.
  if (!sessionRead || !(fontsLoaded || fontError)) return <LoadingView />;
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <StatusBar style="dark" />
          <CrashGuard>
            <RootStack />
          </CrashGuard>
          <ToastHost />
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
