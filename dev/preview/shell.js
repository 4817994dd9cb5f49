import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { AccountControls } from './controls/AccountControls';
import { BillingControls } from './controls/BillingControls';
import { CameraControls } from './controls/CameraControls';
import { DeviceControls } from './controls/DeviceControls';
import { Action, Section, Select } from './controls/inputs';
import { KeyboardControls } from './controls/KeyboardControls';
import { PermissionControls } from './controls/PermissionControls';
import { ServerControls } from './controls/ServerControls';
import { ShareControls } from './controls/ShareControls';
import { VoiceControls } from './controls/VoiceControls';

const SCREEN_SIZES = ['390x844', '320x568', '430x932'];
const HANDLE_POLL_INTERVAL_MS = 100;

// Each receives `{phone, restart}`: the running app's `window.tolka`, and `restart(options)`.
const CONTROLS = [
  ServerControls,
  DeviceControls,
  PermissionControls,
  CameraControls,
  ShareControls,
  KeyboardControls,
  VoiceControls,
  AccountControls,
  BillingControls,
];

/** Returns the handle of the app in the frame, which changes whenever the frame reloads. */
function usePhoneHandle(frameRef) {
  const [phone, setPhone] = useState(null);
  useEffect(() => {
    const timer = setInterval(
      () => setPhone(frameRef.current.contentWindow.tolka ?? null),
      HANDLE_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [frameRef]);
  return phone;
}

function Shell() {
  const frameRef = useRef(null);
  const phone = usePhoneHandle(frameRef);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES[0]);
  const [platform, setPlatform] = useState('ios');
  const [launch, setLaunch] = useState({ count: 0, options: {} });
  const [width, height] = screenSize.split('x');
  const query = new URLSearchParams({
    options: JSON.stringify({ platform, ...launch.options }),
  });

  function restart(options = {}) {
    setLaunch({ count: launch.count + 1, options });
  }

  async function reinstall() {
    for (const { name } of await indexedDB.databases()) {
      indexedDB.deleteDatabase(name);
    }
    localStorage.clear();
    restart();
  }

  return (
    <main>
      <div className="phone">
        <iframe
          key={launch.count}
          ref={frameRef}
          title="Tolka"
          src={`./phone.html?${query}`}
          width={width}
          height={height}
        />
        {screenSize !== '320x568' && <div className="island" />}
      </div>
      <aside>
        <Section title="Phone">
          <Select
            label="Screen"
            options={SCREEN_SIZES}
            onChange={setScreenSize}
          />
          <Select
            label="Platform"
            options={['ios', 'android']}
            onChange={setPlatform}
          />
          <Action label="Restart the app" onClick={() => restart()} />
          <Action label="Reinstall the app" onClick={reinstall} />
        </Section>
        {phone &&
          CONTROLS.map((Controls, index) => (
            <Controls key={index} phone={phone} restart={restart} />
          ))}
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root')).render(<Shell />);
