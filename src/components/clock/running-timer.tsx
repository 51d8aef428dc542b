import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/durations';

/** Counts up from `startMs`. It holds its own tick, so that nothing else renders each second. */
export function RunningTimer({ startMs }: { startMs: number }): ReactElement {
  const { formatDuration } = useFormat();
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - startMs);
  const minutesAndSeconds = new Date(elapsedMs).toISOString().slice(14, 19);
  return (
    <Text
      role="timer"
      aria-label={formatDuration(Math.floor(elapsedMs / MINUTE_MS))}
      variant="display"
      isTabular
    >
      {`${Math.floor(elapsedMs / HOUR_MS)}:${minutesAndSeconds}`}
    </Text>
  );
}
