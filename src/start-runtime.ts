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
import { endSession, restoreSession } from '@/stores/session-lifecycle';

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

function saveQueryCacheOnChange(): void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') {
      return;
    }
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => {
      const { email } = useSession.getState();
      if (email !== null) {
        void saveQueryCache(email);
      }
    }, CACHE_SAVE_DELAY_MS);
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

/** Sets up what screens and background tasks share. Resolves once the stored state is loaded. */
export async function startRuntime(adapters: Adapters): Promise<void> {
  adapters.crashReports.startReporting();
  configureApiClient(adapters.network, {
    getToken: () => loadSessionToken(adapters.tokenStorage),
    onTokenRejected: () => endSession(adapters),
  });
  watchDeviceState(adapters);
  saveQueryCacheOnChange();
  usePreferences.subscribe(applyLanguage);
  await Promise.all([usePreferences.persist.rehydrate(), restoreSession()]);
}
