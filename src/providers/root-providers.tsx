import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters';
import { queryClient } from '@/api/query-client';
import { ToastHost } from '@/components/ui/toast';
import { AdaptersContext } from '@/providers/adapters-context';
import { AppearanceProvider } from '@/providers/appearance-provider';

export function RootProviders({
  adapters,
  children,
}: {
  adapters: Adapters;
  children: ReactNode;
}): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppearanceProvider>
                {children}
                <ToastHost />
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
