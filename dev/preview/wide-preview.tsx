import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { type ReactElement, useRef, useState } from 'react';

import { SimulationPanel } from './simulation-panel';
import styles from './wide-preview.module.css';

/** The app in a phone frame, beside the panel. The iframe gives the app a phone-sized window. */
export function WidePreview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // The panel's controls call into the app, so they wait for its script.
  const [isAppLoaded, setIsAppLoaded] = useState(false);
  useFonts({ Inter_400Regular, Inter_600SemiBold });

  return (
    <main className={styles.preview}>
      <iframe
        ref={frameRef}
        className={styles.phone}
        title="Shiftmark"
        src="/"
        onLoad={() => setIsAppLoaded(true)}
      />
      <aside className={styles.sidebar}>
        {isAppLoaded && <SimulationPanel getAppWindow={() => frameRef.current?.contentWindow} />}
      </aside>
    </main>
  );
}
