import { useEffect, useState } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';

interface StoredState {
  status: 'loading' | 'loaded' | 'failed';
  retryLoad: () => void;
}

/** Loads at mount and again on foreground: iOS can launch an app before its files are unlocked. */
export function useStoredState(
  loadStoredState: () => Promise<void>,
  onError: (error: Error) => void,
): StoredState {
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<StoredState['status']>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    loadStoredState().then(
      () => setStatus('loaded'),
      (error: Error) => {
        setStatus('failed');
        onError(error);
      },
    );
  }, [loadStoredState, onError, isForeground, retryCount]);

  return { status, retryLoad: () => setRetryCount(retryCount + 1) };
}
