import { AppNavigator } from './src/components/layout/AppNavigator';
import { AppProviders } from './src/components/layout/AppProviders';
import { Launch } from './src/components/layout/Launch';
import type { Device } from './src/device/Device';

export default function App({ device }: { device: Device }) {
  return (
    <AppProviders device={device}>
      <Launch>
        <AppNavigator />
      </Launch>
    </AppProviders>
  );
}
