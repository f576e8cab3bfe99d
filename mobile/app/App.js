/** The app's root: it waits for the fonts, the language and the stored sign-in, then mounts the navigator. */
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '@/components/ConfirmHost';
import { GestureRoot } from '@/components/GestureRoot';
import { ToastHost } from '@/components/ToastHost';
import { fontFiles } from '@/constants/type';
import { SessionProvider } from '@/context/session';
import { loadLanguage } from '@/services/i18n';
import { loadSession } from '@/services/session';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './RootNavigator';

export function App() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const [isLoaded, setLoaded] = useState(false);
  // A browser draws in a stand-in font meanwhile, so it need not wait.
  const isReady = isLoaded && (hasFonts || Boolean(fontError) || Platform.OS === 'web');

  useEffect(() => {
    Promise.all([loadSession(), loadLanguage()]).then(() => setLoaded(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <CrashBoundary>
          <SessionProvider>
            <RootNavigator />
          </SessionProvider>
        </CrashBoundary>
        <ConfirmHost />
        <ToastHost />
      </SafeAreaProvider>
    </GestureRoot>
  );
}
