import './global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactElement, useEffect } from 'react';

import type { Adapters } from '@/adapters';
import { defineBackgroundTasks } from '@/background-tasks';
import { CrashBoundary } from '@/components/shell/crash-boundary';
import { CrashView } from '@/components/shell/crash-view';
import { SUPPORTED_LANGUAGES } from '@/constants/supported-languages';
import { FONT_FILES } from '@/constants/typography';
import { useLanguage } from '@/hooks/use-language';
import { useStoredState } from '@/hooks/use-stored-state';
import { RootNavigation } from '@/navigation/root-navigation';
import { RootProviders } from '@/providers/root-providers';
import { startRuntime } from '@/start-runtime';
import { createStoredStateLoader } from '@/stores/stored-state';

/** Builds the root component. Call it at module scope, because it defines the background tasks. */
export function createApp(adapters: Adapters): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  startRuntime(adapters);
  const loadStoredState = createStoredStateLoader();
  defineBackgroundTasks(adapters, loadStoredState);
  const { recordError } = adapters.crashReports;

  return function App(): ReactElement | null {
    const { status, retryLoad } = useStoredState(loadStoredState, recordError);
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    const { direction } = SUPPORTED_LANGUAGES[useLanguage()];
    const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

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
        <CrashBoundary onError={recordError}>
          {status === 'loaded' ? <RootNavigation /> : <CrashView onRestart={retryLoad} />}
        </CrashBoundary>
      </RootProviders>
    );
  };
}
