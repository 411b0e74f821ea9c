import { useState } from 'react';
import { LinkPanel } from './LinkPanel';
import { MailPanel } from './MailPanel';
import { SwitchPanel } from './SwitchPanel';

const SCREENS = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 360, height: 640 },
  'Phone, landscape': { width: 844, height: 390 },
  Tablet: { width: 820, height: 1180 },
  'Tablet, landscape': { width: 1180, height: 820 },
};

type ScreenName = keyof typeof SCREENS;

// The app in a phone frame, with what lies outside an app beside it.
export function Desk() {
  const [screenName, setScreenName] = useState<ScreenName>('Phone');
  const [launches, setLaunches] = useState(0);
  return (
    <div className="desk">
      <iframe
        key={launches}
        title="Benchstep"
        src={location.href}
        allow="autoplay; clipboard-write; screen-wake-lock"
        {...SCREENS[screenName]}
      />
      <aside>
        <MailPanel />
        <section>
          <h2>Preview</h2>
          <label>
            Screen
            <select
              value={screenName}
              onChange={event =>
                setScreenName(event.target.value as ScreenName)
              }
            >
              {Object.keys(SCREENS).map(name => (
                <option key={name}>{name}</option>
              ))}
            </select>
          </label>
          <button onClick={() => setLaunches(launches + 1)}>
            Restart the app
          </button>
          <p>
            Esc closes the top overlay, as Back does. In the camera&apos;s room,
            the arrow keys walk round the bench, Shift and an arrow look about,
            and holding C covers the lens. The wheel zooms.
          </p>
        </section>
        <SwitchPanel />
        <LinkPanel />
      </aside>
    </div>
  );
}
