import { useSyncExternalStore } from 'react';
import {
  isSwitchedOn,
  PHONE_SWITCHES,
  setSwitch,
  watchSwitches,
  type PhoneSwitch,
} from './phoneSwitches';

export function SwitchPanel() {
  return (
    <section>
      <h2>Phone settings</h2>
      {(Object.keys(PHONE_SWITCHES) as PhoneSwitch[]).map(name => (
        <Switch key={name} name={name} />
      ))}
    </section>
  );
}

function Switch({ name }: { name: PhoneSwitch }) {
  const isOn = useSyncExternalStore(watchSwitches, () => isSwitchedOn(name));
  return (
    <label>
      {PHONE_SWITCHES[name].label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={() => setSwitch(name, !isOn)}
      />
    </label>
  );
}
