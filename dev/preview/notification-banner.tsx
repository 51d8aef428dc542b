import { type ReactElement, useEffect } from 'react';

import { tapNotification, useBanner } from '../adapters/notifications';
import styles from './phone-screen.module.css';

const BANNER_DURATION_MS = 6000;

export function NotificationBanner(): ReactElement | null {
  const { notification } = useBanner();

  useEffect(() => {
    if (!notification) return;
    const timeoutId = window.setTimeout(
      () => useBanner.setState({ notification: null }),
      BANNER_DURATION_MS,
    );
    return () => window.clearTimeout(timeoutId);
  }, [notification]);

  if (!notification) return null;

  return (
    <button
      className={styles.banner}
      data-testid="notification-banner"
      onClick={() => tapNotification(notification)}
    >
      <small>Shiftmark</small>
      <strong>{notification.title}</strong>
      <span>{notification.body}</span>
    </button>
  );
}
