import type { Links } from '../../../src/device/links';

const CHANNEL = 'benchstep links';

/** What tapping a link in another app does on a phone. */
export function openLinkInApp(url: string): void {
  const channel = new BroadcastChannel(CHANNEL);
  channel.postMessage(url);
  channel.close();
}

/** `?link=…` in the preview's address stands for the link that launched the app. */
function takeLaunchLink(): string | null {
  const link = new URLSearchParams(location.search).get('link');
  if (link) {
    for (const { history } of [window, window.parent]) {
      history.replaceState(null, '', location.pathname);
    }
  }
  return link;
}

export const browserLinks: Links = {
  watch(listener) {
    const launchLink = takeLaunchLink();
    if (launchLink) {
      setTimeout(listener, 0, launchLink);
    }
    const channel = new BroadcastChannel(CHANNEL);
    channel.onmessage = ({ data }) => listener(data);
    return () => channel.close();
  },
};
