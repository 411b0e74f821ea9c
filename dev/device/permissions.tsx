import { createRoot } from 'react-dom/client';
import type { PermissionName, Permissions } from '../../src/device/permissions';
import { isSwitchedOn, watchSwitches } from '../preview/phoneSwitches';
import { SwitchPanel } from '../preview/SwitchPanel';
import { setInForeground } from './foreground';

const statusOf = async (name: PermissionName) =>
  isSwitchedOn(name) ? 'granted' : 'denied';

async function openSettings(): Promise<void> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const root = createRoot(dialog);
  root.render(
    <form method="dialog">
      <SwitchPanel />
      <button>Back to Benchstep</button>
    </form>,
  );
  dialog.addEventListener('close', () => {
    root.unmount();
    dialog.remove();
  });
  dialog.showModal();
}

export function browserPermissions(): Permissions {
  // On a phone, a permission changes in Settings, from which the app then returns to the foreground.
  const permitted = () => `${isSwitchedOn('camera')} ${isSwitchedOn('photos')}`;
  let known = permitted();
  watchSwitches(() => {
    if (permitted() !== known) {
      known = permitted();
      setInForeground(false);
      setTimeout(() => setInForeground(true));
    }
  });
  return { check: statusOf, request: statusOf, openSettings };
}
