import { createRoot } from 'react-dom/client';
import type { PermissionName, Permissions } from '../../src/device/permissions';
import { isSwitchedOn, watchSwitches } from '../preview/phoneSwitches';
import { SwitchPanel } from '../preview/SwitchPanel';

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
  watchSwitches(() => document.dispatchEvent(new Event('visibilitychange')));
  return { check: statusOf, request: statusOf, openSettings };
}
