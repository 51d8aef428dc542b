import { useState } from 'react';

import { useNow } from '@/hooks/use-now';
import { SECOND_MS } from '@/lib/durations';

interface Countdown {
  remainingSeconds: number;
  restart: (durationSeconds: number) => void;
}

export function useCountdown(initialSeconds: number): Countdown {
  const [run, setRun] = useState(() => ({ startMs: Date.now(), durationSeconds: initialSeconds }));
  // `useNow` is up to a second old, so it can precede `startMs`.
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - run.startMs);
  return {
    remainingSeconds: Math.max(0, run.durationSeconds - Math.floor(elapsedMs / SECOND_MS)),
    restart: (durationSeconds) => setRun({ startMs: Date.now(), durationSeconds }),
  };
}
