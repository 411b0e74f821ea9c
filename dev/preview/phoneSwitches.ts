/** What a phone's own settings decide. The desk flips them, and the stand-ins obey. */
export const PHONE_SWITCHES = {
  camera: { label: 'Camera permission', initially: true },
  photos: { label: 'Photo permission', initially: true },
  ar: { label: 'AR supported', initially: true },
  airplane: { label: 'Airplane mode', initially: false },
};

export type PhoneSwitch = keyof typeof PHONE_SWITCHES;

export function isSwitchedOn(name: PhoneSwitch): boolean {
  return (
    JSON.parse(localStorage.getItem(`switch:${name}`) ?? 'null') ??
    PHONE_SWITCHES[name].initially
  );
}

export function setSwitch(name: PhoneSwitch, isOn: boolean): void {
  localStorage.setItem(`switch:${name}`, JSON.stringify(isOn));
  // The browser tells every window but the one that wrote.
  dispatchEvent(new Event('storage'));
}

export function watchSwitches(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
