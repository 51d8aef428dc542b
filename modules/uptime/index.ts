import { requireNativeModule } from 'expo';

interface UptimeModule {
  getUptimeMs: () => number;
}

/** Milliseconds since boot, sleep included. expo-device's uptime stops while the phone sleeps. */
export function getUptimeMs(): number {
  return requireNativeModule<UptimeModule>('Uptime').getUptimeMs();
}
