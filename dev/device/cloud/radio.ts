import type { Network } from '../../../src/device/network';
import { isSwitchedOn, watchSwitches } from '../../preview/phoneSwitches';

const isConnected = () => navigator.onLine && !isSwitchedOn('airplane');

export const browserNetwork: Network = {
  watch(listener) {
    const tell = () => listener(isConnected());
    const stopWatchingSwitches = watchSwitches(tell);
    addEventListener('online', tell);
    addEventListener('offline', tell);
    tell();
    return () => {
      stopWatchingSwitches();
      removeEventListener('online', tell);
      removeEventListener('offline', tell);
    };
  },
};

class RadioRequest extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null) {
    const fail = () => {
      this.dispatchEvent(new ProgressEvent('error'));
      this.abort();
    };
    if (!isConnected()) {
      setTimeout(fail);
      return;
    }
    super.send(body);
    this.addEventListener(
      'loadend',
      browserNetwork.watch(connected => connected || fail()),
    );
  }
}

/** From now on, losing the connection fails the page's requests, also those under way. */
export function routeRequestsThroughRadio(): void {
  window.XMLHttpRequest = RadioRequest;
}
