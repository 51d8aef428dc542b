import './global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

import type { Adapters } from '@/adapters';
import { defineBackgroundTasks } from '@/background-tasks';
import { CrashBoundary } from '@/components/shell/crash-boundary';
import { SUPPORTED_LANGUAGES } from '@/constants/supported-languages';
import { FONT_FILES } from '@/constants/typography';
import { useLanguage } from '@/hooks/use-language';
import { RootNavigation } from '@/navigation/root-navigation';
import { RootProviders } from '@/providers/root-providers';
import { startRuntime } from '@/start-runtime';

/** Builds the root component. Call it at module scope, because it defines the background tasks. */
export function createApp(adapters: Adapters): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const runtimeStart = startRuntime(adapters).catch(adapters.crashReports.recordError);
  defineBackgroundTasks(adapters, runtimeStart);

  return function App(): ReactElement | null {
    const [isStarted, setIsStarted] = useState(false);
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    const { direction } = SUPPORTED_LANGUAGES[useLanguage()];
    const isReady = isStarted && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      void runtimeStart.then(() => {
        setIsStarted(true);
      });
    }, []);

    useEffect(() => {
      if (isReady) {
        void adapters.system.setLayoutDirection(direction).finally(SplashScreen.hide);
      }
    }, [isReady, direction]);

    if (!isReady) {
      return null;
    }
    return (
      <RootProviders adapters={adapters}>
        <CrashBoundary onError={adapters.crashReports.recordError}>
          <RootNavigation />
        </CrashBoundary>
      </RootProviders>
    );
  };
}
