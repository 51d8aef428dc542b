import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Adapters } from '@/adapters';
import { configureApiClient } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { saveQueryCache } from '@/api/query-persistence';
import { i18n } from '@/locales/i18n';
import { resolveLanguage } from '@/locales/resolve-language';
import { type Preferences, usePreferences } from '@/stores/preferences';
import { loadSessionToken, useSession } from '@/stores/session';
import { endSession } from '@/stores/session-lifecycle';

const CACHE_SAVE_DELAY_MS = 300;

function watchDeviceState(adapters: Adapters): void {
  onlineManager.setEventListener(adapters.network.watchConnectivity);
  focusManager.setEventListener((setFocused) => {
    // iOS reports 'inactive' behind a permission prompt, which must not count as leaving the app.
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background');
    });
    return () => {
      subscription.remove();
    };
  });
}

function saveQueryCacheOnChange({ crashReports }: Adapters): void {
  let isSaveScheduled = false;

  function saveCache(): void {
    isSaveScheduled = false;
    const { email } = useSession.getState();
    if (email !== null) {
      saveQueryCache(email).catch(crashReports.recordError);
    }
  }

  queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || event.query.meta?.isTransient) {
      return;
    }
    if (!focusManager.isFocused()) {
      // Android runs no timers in the background, and may end the process before they resume.
      saveCache();
    } else if (!isSaveScheduled) {
      isSaveScheduled = true;
      setTimeout(saveCache, CACHE_SAVE_DELAY_MS);
    }
  });
}

function applyLanguage(preferences: Preferences): void {
  const language = resolveLanguage(preferences.language);
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
    // The server renders reasons and notifications in the language of the request.
    void queryClient.invalidateQueries();
  }
}

/** Sets up what screens and background tasks share. */
export function startRuntime(adapters: Adapters): void {
  adapters.crashReports.startReporting();
  configureApiClient(adapters.network, {
    getToken: () => loadSessionToken(adapters.tokenStorage),
    onTokenRejected: async () => {
      // Ending a session clears the queries, whose refetch would get a 401 again.
      if (useSession.getState().email !== null) {
        await endSession(adapters);
      }
    },
  });
  watchDeviceState(adapters);
  saveQueryCacheOnChange(adapters);
  usePreferences.subscribe(applyLanguage);
}
