import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the time in epoch milliseconds, updated every `intervalMs` and on return to the app. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    function updateTime(): void {
      setNowMs(Date.now());
    }
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return nowMs;
}
