import { usePreferences } from '@/stores/preferences';
import { restoreSession } from '@/stores/session-lifecycle';

/** Returns a function that loads the stored state once. After a failure, its next call retries. */
export function createStoredStateLoader(): () => Promise<void> {
  let loading: Promise<unknown> | null = null;
  return async () => {
    loading ??= Promise.all([usePreferences.persist.rehydrate(), restoreSession()]);
    try {
      await loading;
    } catch (error) {
      loading = null;
      throw error;
    }
  };
}
