import { useSettings } from './stores';

const PERMISSION_KEYS = ['locationAccess', 'cameraAccess', 'notificationAccess'] as const;
const BACKGROUND_DURATION_MS = 50;

let isAnsweringPrompt = false;

/** Grants a permission that has not been asked for, as a user would at the system's prompt. */
export function answerPrompt(key: 'locationAccess' | 'notificationAccess'): void {
  if (useSettings.getState()[key] !== 'undetermined') return;
  isAnsweringPrompt = true;
  useSettings.setState({ [key]: 'granted' });
  isAnsweringPrompt = false;
}

/** Moves `AppState`, which follows the page's visibility, to the background and back. */
function cycleAppState(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  window.setTimeout(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange'));
  }, BACKGROUND_DURATION_MS);
}

/** Treats a permission change outside a prompt as a visit to the system's Settings app. */
export function watchPermissionChanges(): void {
  useSettings.subscribe((settings, previousSettings) => {
    const hasChanged = PERMISSION_KEYS.some((key) => settings[key] !== previousSettings[key]);
    if (hasChanged && !isAnsweringPrompt) cycleAppState();
  });
}
