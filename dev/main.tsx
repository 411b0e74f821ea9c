import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Device } from '../src/device/Device';
import { createBrowserDevice } from './device/createBrowserDevice';
import { claimStorage } from './preview/claimStorage';
import { Desk } from './preview/Desk';

declare global {
  /** Lets browser tests and benchmarks seed, damage and watch what lies beneath the app. */
  var device: Device;
}

const WIDEST_PHONE = 760;

// The desk shows this same page in a frame, so the app always has a window of its own size.
const showsDesk =
  window.parent === window &&
  innerWidth > WIDEST_PHONE &&
  !matchMedia('(pointer: coarse)').matches;

async function page(): Promise<ReactNode> {
  if (showsDesk) {
    return <Desk />;
  }
  await claimStorage(() =>
    root.render(
      <p className="notice">
        Benchstep is open in another tab. Close that one to go on here.
      </p>,
    ),
  );
  globalThis.device = await createBrowserDevice();
  return <App device={globalThis.device} />;
}

const root = createRoot(document.getElementById('root')!);
void page().then(content => root.render(content));
