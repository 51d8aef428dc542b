import './browser-overrides.css';

import { type ComponentType, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SETTINGS_POPOVER_ID } from '../adapters/system';
import { useActivity } from '../simulation/stores';
import { NotificationBanner } from './notification-banner';
import styles from './phone-screen.module.css';
import { SimulationPanel } from './simulation-panel';
import { StatusBar } from './status-bar';

/** The panel as a full page. It also stands in for the system's Settings app. */
function SettingsPopover(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <div
      id={SETTINGS_POPOVER_ID}
      popover="auto"
      dir="ltr"
      className={styles.settings}
      onToggle={(event) => setIsOpen(event.newState === 'open')}
    >
      {isOpen && (
        <>
          <button className={styles.back} popoverTarget={SETTINGS_POPOVER_ID}>
            Back to Shiftmark
          </button>
          <SimulationPanel getAppWindow={() => window} />
        </>
      )}
    </div>
  );
}

/** Surrounds `App` with what a phone's system draws. */
export function withPhoneScreen(App: ComponentType): ComponentType {
  return function PhoneScreen() {
    // react-native-web resolves start and end from `dir`, a prop that React Native's types lack.
    const directionProps = { dir: useActivity((activity) => activity.layoutDirection) };

    return (
      <>
        <View style={{ flex: 1 }} {...directionProps}>
          <App />
        </View>
        <StatusBar />
        {window.parent === window && (
          <button className={styles.open} popoverTarget={SETTINGS_POPOVER_ID}>
            Simulation
          </button>
        )}
        <NotificationBanner />
        <SettingsPopover />
      </>
    );
  };
}
