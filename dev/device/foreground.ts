/** Sends the app to the background or brings it back, as far as React Native's AppState can tell. */
export function setInForeground(isInForeground: boolean): void {
  if (isInForeground) {
    Reflect.deleteProperty(document, 'visibilityState');
  } else {
    Object.defineProperty(document, 'visibilityState', {
      value: 'hidden',
      configurable: true,
    });
  }
  document.dispatchEvent(new Event('visibilitychange'));
}
