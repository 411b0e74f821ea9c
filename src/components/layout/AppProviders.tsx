import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '../../device/Device';
import { DeviceContext } from '../../hooks/common/useDevice';
import { i18n } from '../../i18n';
import { AutosaveHost } from './AutosaveHost';
import { CrashBoundary } from './CrashBoundary';
import { ToastHost } from './ToastHost';

interface AppProvidersProps {
  device: Device;
  children: ReactNode;
}

// Most reads are local: they must run offline, and stay fresh until a write says otherwise.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 60_000,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

export function AppProviders({ device, children }: AppProvidersProps) {
  const [queryClient] = useState(createQueryClient);
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar barStyle="light-content" />
              <CrashBoundary>
                <ToastHost>
                  <AutosaveHost>{children}</AutosaveHost>
                </ToastHost>
              </CrashBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}
