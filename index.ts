import { registerRootComponent } from 'expo';

import { createNativeAdapters } from '@/adapters/native';
import { createApp } from '@/create-app';

registerRootComponent(createApp(createNativeAdapters()));
