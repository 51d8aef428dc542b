import { createContext } from 'react';

import type { Adapters } from '@/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);
