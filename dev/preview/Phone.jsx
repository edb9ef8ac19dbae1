import {useState} from 'react';
import {Root} from '../../src/Root';
import {SUNSPOT_PACKAGE_ID} from '../fakes/createFakeDevice';
import {OverlayDot} from './OverlayDot';
import {useClickAfterDragGuard} from './useClickAfterDragGuard';
import {usePolling} from './usePolling';

const FEED_COLORS = ['#f8c99b', '#b7d0ee', '#c3e1c6'];

function SampleApp({device}) {
  const [likeCount, setLikeCount] = useState(0);
  const app = device.system.apps.find(({packageId}) => packageId === device.system.packageId);
  return (
    <div className="phone-layer sample-app">
      <header>
        <h1>{app?.label ?? 'Launcher'}</h1>
        <button onClick={() => device.openApp(SUNSPOT_PACKAGE_ID)}>Open Sunspot</button>
      </header>
      {FEED_COLORS.map(color => (
        <div key={color} className="post" style={{background: color}} />
      ))}
      <button className="like" onClick={() => setLikeCount(likeCount + 1)}>
        Like · {likeCount}
      </button>
      <OverlayDot device={device} />
    </div>
  );
}

function SystemSettings({device}) {
  const target = device.system.openedSettings;
  const closeSettings = () => device.updateSystem({openedSettings: null});

  function grantPermission() {
    device.setPermission(target, true);
    closeSettings();
  }

  return (
    <div className="phone-layer system-layer" role="dialog" aria-label="Android settings">
      <h1>Android settings: {target}</h1>
      {target in device.system.permissions && <button onClick={grantPermission}>Allow</button>}
      <button onClick={closeSettings}>Go back</button>
    </div>
  );
}

/** Whatever Android would show in front of Sunspot. */
function ForegroundLayer({device}) {
  usePolling();
  const {isScreenOn, openedSettings, packageId} = device.system;
  if (!isScreenOn) {
    return (
      <div className="phone-layer system-layer">
        <h1>Screen off</h1>
        <button onClick={() => device.unlockScreen()}>Unlock the phone</button>
      </div>
    );
  }
  if (openedSettings !== null) return <SystemSettings device={device} />;
  return packageId === SUNSPOT_PACKAGE_ID ? null : <SampleApp device={device} />;
}

export function Phone({session}) {
  const guardProps = useClickAfterDragGuard();
  return (
    <main className="phone" {...guardProps}>
      <Root launcher={session.launcher} />
      <ForegroundLayer device={session.device} />
    </main>
  );
}
