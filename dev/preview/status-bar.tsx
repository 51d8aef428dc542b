import { format } from 'date-fns/format';
import { type ReactElement, useSyncExternalStore } from 'react';

import { useSettings } from '../simulation/stores';
import styles from './phone-screen.module.css';

function subscribeToSeconds(onSecond: () => void): () => void {
  const intervalId = window.setInterval(onSecond, 1000);
  return () => window.clearInterval(intervalId);
}

export function StatusBar(): ReactElement {
  const time = useSyncExternalStore(subscribeToSeconds, () => format(new Date(), 'H:mm'));
  const isOffline = useSettings((settings) => settings.isOffline);

  // CSS draws `data-time`, so that a test's text locator never matches the status bar.
  return (
    <div aria-hidden dir="ltr" className={styles.statusBar} data-time={time}>
      <svg width={72} height={14} fill="currentColor">
        <g opacity={isOffline ? 0.3 : 1}>
          <path d="M0 9h3v4H0zM4.5 7h3v6h-3zM9 4h3v9H9zM13.5 1h3v12h-3z" />
          <path d="M31 13l-2.6-3a4 4 0 0 1 5.2 0z" />
          <path
            d="M24 5a10.5 10.5 0 0 1 14 0M26.5 8a6.7 6.7 0 0 1 9 0"
            fill="none"
            stroke="currentColor"
            strokeWidth={2}
          />
        </g>
        <rect x={46} y={1.5} width={22} height={11} rx={3.5} />
        <rect x={69} y={5} width={2} height={4} rx={1} />
      </svg>
    </div>
  );
}
