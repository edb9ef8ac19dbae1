import {useState} from 'react';
import {HOUR_MS, MINUTE_MS} from '../../src/constants/time';
import {createFakePurchase} from '../fakes/createFakeBilling';
import {SUNSPOT_PACKAGE_ID} from '../fakes/createFakeDevice';
import {SystemSurfaces} from './SystemSurfaces';
import {usePolling} from './usePolling';

const DURATIONS_MS = {
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+8 h': 8 * HOUR_MS,
};
const PERMISSION_LABELS = {
  overlay: 'Overlay',
  usageAccess: 'Usage access',
  notifications: 'Notifications',
};
const STORE_OUTCOMES = ['success', 'unavailable', 'error', 'hang'];
const BUY_OUTCOMES = [...STORE_OUTCOMES, 'cancelled', 'pending'];
// The same breakpoint as in `preview.css`.
const WIDE_WINDOW_QUERY = '(min-width: 820px) and (min-height: 560px)';

function Checkbox({label, isChecked, onChange}) {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

function Select({label, value, options, getLabel = option => option, onChange}) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {options.map(option => (
          <option key={option} value={option}>
            {getLabel(option)}
          </option>
        ))}
      </select>
    </label>
  );
}

function PhoneControls({session}) {
  const {device} = session;
  const {isScreenOn, packageId, callType, apps} = device.system;
  const labels = {[packageId]: 'Launcher', [SUNSPOT_PACKAGE_ID]: 'Sunspot'};
  apps.forEach(app => (labels[app.packageId] = app.label));
  return (
    <fieldset>
      <legend>Phone</legend>
      <button onClick={() => (isScreenOn ? device.lockScreen() : device.unlockScreen())}>
        {isScreenOn ? 'Lock' : 'Unlock'}
      </button>
      <button onClick={() => session.rebootDevice(MINUTE_MS)}>Reboot</button>
      <Select
        label="Open app"
        value={packageId}
        options={Object.keys(labels).sort()}
        getLabel={option => labels[option]}
        onChange={device.openApp}
      />
      <Select
        label="Call"
        value={callType ?? 'none'}
        options={['none', 'phone', 'voip']}
        onChange={value => device.setCallType(value === 'none' ? null : value)}
      />
    </fieldset>
  );
}

function ClockControls({session}) {
  const {wallClockMs, timeZone} = session.device.clockState;
  return (
    <fieldset>
      <legend>{new Date(wallClockMs).toLocaleString('en-GB', {timeZone})}</legend>
      {Object.entries(DURATIONS_MS).map(([label, durationMs]) => (
        <button key={label} onClick={() => session.device.advanceTime(durationMs)}>
          {label}
        </button>
      ))}
      <Checkbox
        label="Pause the clock"
        isChecked={session.isClockPaused}
        onChange={isClockPaused => Object.assign(session, {isClockPaused})}
      />
    </fieldset>
  );
}

function BillingControls({state}) {
  return (
    <fieldset>
      <legend>Google Play</legend>
      <Select
        label="Store"
        value={state.productOutcome}
        options={STORE_OUTCOMES}
        onChange={outcome =>
          Object.assign(state, {productOutcome: outcome, restoreOutcome: outcome})
        }
      />
      <Select
        label="Purchase"
        value={state.buyOutcome}
        options={BUY_OUTCOMES}
        onChange={buyOutcome => Object.assign(state, {buyOutcome})}
      />
      <Checkbox
        label="Account owns Pro"
        isChecked={state.purchase?.isPending === false}
        onChange={isOwned =>
          Object.assign(state, {purchase: isOwned ? createFakePurchase() : null})
        }
      />
    </fieldset>
  );
}

export function ControlPanel({session}) {
  const forceRender = usePolling();
  const [isInitiallyOpen] = useState(() => matchMedia(WIDE_WINDOW_QUERY).matches);
  const {device} = session;
  return (
    <details className="panel" open={isInitiallyOpen} onChange={forceRender}>
      <summary>Preview controls</summary>
      <p>To see the dot, open another app and advance the clock.</p>
      <PhoneControls session={session} />
      <ClockControls session={session} />
      <fieldset>
        <legend>Permissions</legend>
        {Object.entries(device.system.permissions).map(([name, isGranted]) => (
          <Checkbox
            key={name}
            label={PERMISSION_LABELS[name]}
            isChecked={isGranted}
            onChange={value => device.setPermission(name, value)}
          />
        ))}
      </fieldset>
      <BillingControls state={session.billing.state} />
      <fieldset>
        <legend>Data</legend>
        <button onClick={session.addSampleHistory}>Add sample history</button>
        <button onClick={session.reinstallApp}>Reinstall</button>
      </fieldset>
      <SystemSurfaces device={device} />
    </details>
  );
}
