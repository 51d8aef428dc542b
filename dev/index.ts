import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';

import { browserAdapters } from './adapters';
import { installPolyfills } from './polyfills';
import { withPhoneScreen } from './preview/phone-screen';
import { WidePreview } from './preview/wide-preview';
import { startSimulation } from './simulation/start';

const wideWindowQuery = window.matchMedia('(min-width: 800px)');
wideWindowQuery.addEventListener('change', () => window.location.reload());

if (wideWindowQuery.matches) {
  // WidePreview loads this page again in a phone-sized iframe, which takes the other branch.
  registerRootComponent(WidePreview);
} else {
  installPolyfills();
  startSimulation();
  registerRootComponent(withPhoneScreen(createApp(browserAdapters)));
}
