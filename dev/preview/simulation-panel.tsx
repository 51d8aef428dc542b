import type { ReactElement } from 'react';

import { useActivity, useSettings } from '../simulation/stores';
import { AccountsSection } from './accounts-section';
import { SettingChoice } from './setting-choice';
import styles from './simulation-panel.module.css';

function LocationSection(): ReactElement {
  const { locationReadCount, locationWatchCount, hasBackgroundUpdates } = useActivity();

  return (
    <section>
      <h2>Location</h2>
      <SettingChoice
        label="Position, relative to the site on the map"
        settingKey="position"
        options={{
          'In zone': 'in_zone',
          Outside: 'outside',
          '90 km away': 'far',
          Weak: 'weak',
          Mocked: 'mocked',
          None: 'none',
        }}
      />
      <p>
        <span className={styles.figure}>{locationReadCount}</span> location reads
      </p>
      <p>
        Foreground {locationWatchCount > 0 ? 'on' : 'off'} · Background{' '}
        {hasBackgroundUpdates ? 'on' : 'off'}
      </p>
    </section>
  );
}

function PermissionsSection(): ReactElement {
  return (
    <section>
      <h2>Permissions</h2>
      <SettingChoice
        label="Location"
        settingKey="locationAccess"
        options={{
          'Not asked': 'undetermined',
          Allowed: 'granted',
          Denied: 'denied',
          Approximate: 'approximate',
          'Switched off': 'services_off',
        }}
      />
      <SettingChoice
        label="Notifications"
        settingKey="notificationAccess"
        options={{ 'Not asked': 'undetermined', Allowed: 'granted', Denied: 'denied' }}
      />
      <SettingChoice
        label="Camera"
        settingKey="cameraAccess"
        options={{ Allowed: 'granted', Denied: 'denied' }}
      />
    </section>
  );
}

function NetworkSection(): ReactElement {
  const wifiName = useSettings((settings) => settings.wifiName);

  return (
    <section>
      <h2>Network</h2>
      <SettingChoice
        label="Connection"
        settingKey="isOffline"
        options={{ Online: false, Offline: true }}
      />
      <label>
        Wi-Fi name
        <input
          placeholder="Empty for mobile data"
          value={wifiName ?? ''}
          onChange={(event) => useSettings.setState({ wifiName: event.target.value || null })}
        />
      </label>
    </section>
  );
}

interface SimulationPanelProps {
  getAppWindow: () => Window | null | undefined;
}

export function SimulationPanel({ getAppWindow }: SimulationPanelProps): ReactElement {
  return (
    <div className={styles.panel}>
      <AccountsSection switchSession={(token) => getAppWindow()?.simulation.switchSession(token)} />
      <LocationSection />
      <PermissionsSection />
      <NetworkSection />
      <section>
        <h2>System</h2>
        <SettingChoice
          label="Phone clock"
          settingKey="clockOffsetMin"
          options={{ Correct: 0, '−10 min': -10, '−2 h': -120, '+17 h': 17 * 60 }}
        />
        <SettingChoice
          label="Text size"
          settingKey="fontScale"
          options={{ '100%': 1, '150%': 1.5, '200%': 2 }}
        />
        <fieldset>
          <legend>Actions</legend>
          <button onClick={() => getAppWindow()?.location.reload()}>Restart the app</button>
          <button onClick={() => getAppWindow()?.simulation.runPeriodicTask()}>
            Run the periodic task
          </button>
        </fieldset>
      </section>
    </div>
  );
}
