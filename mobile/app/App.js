/** The app's root: it waits for the fonts, the language and the stored sign-in, then mounts the navigator. */
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '@/components/ConfirmHost';
import { GestureRoot } from '@/components/GestureRoot';
import { ToastHost } from '@/components/ToastHost';
import { SessionProvider } from '@/context/session';
import { loadFonts } from '@/services/device/fonts';
import { loadLanguage } from '@/services/i18n';
import { loadSession } from '@/services/session';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './RootNavigator';

export function App() {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    Promise.all([loadSession(), loadLanguage(), loadFonts()]).then(() => setReady(true));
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
