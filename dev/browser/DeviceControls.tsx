import type { Backup } from '@/types/Backup';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';

import {
  setKeyboardVisible,
  type FakeDevice,
  type PermissionName,
  type PermissionState,
} from '../fakes/fakeDevice';
import { generateRecords } from '../generatedData';
import { installRecords } from '../installRecords';
import { createSampleRecords } from '../sampleData';
import { TIME_FORMAT } from './DeviceOutput';

const CLOCK_STEPS = {
  '+31 minutes': 31 * millisecondsInMinute,
  '+3 hours': 3 * millisecondsInHour,
  '+1 day': millisecondsInDay,
};
const GENERATED_CODE_COUNTS = [100, 10_000];
const PERMISSION_NAMES: readonly PermissionName[] = ['camera', 'notifications', 'photos'];
const PERMISSION_STATES: readonly PermissionState[] = ['undetermined', 'granted', 'denied'];

type DeviceControlsProps = {
  device: FakeDevice;
  realTimeMs: number;
  onChange: (changes: Partial<FakeDevice>) => void;
};

export function DeviceControls({ device, realTimeMs, onChange }: DeviceControlsProps): ReactNode {
  const [payload, setPayload] = useState('WIFI:T:WPA;S:Attic 5G;P:paper-kite-88;;');
  const { clockOffsetMs, permissions } = device;
  const nowMs = realTimeMs + clockOffsetMs;

  async function loadRecords(records: Backup): Promise<void> {
    await installRecords(device, records);
    location.assign('/history');
  }

  return (
    <>
      <h2>Data</h2>
      <button onClick={() => loadRecords(createSampleRecords(nowMs))}>Load sample data</button>
      {GENERATED_CODE_COUNTS.map((codeCount) => (
        <button key={codeCount} onClick={() => loadRecords(generateRecords(codeCount, nowMs))}>
          Generate {codeCount}
        </button>
      ))}

      <h2>Clock: {TIME_FORMAT.format(nowMs)}</h2>
      {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
        <button key={label} onClick={() => onChange({ clockOffsetMs: clockOffsetMs + stepMs })}>
          {label}
        </button>
      ))}
      <button onClick={() => onChange({ clockOffsetMs: 0 })}>Reset</button>

      <h2>Phone</h2>
      {PERMISSION_NAMES.map((name) => (
        <label key={name}>
          Permission: {name}
          <select
            value={permissions[name]}
            onChange={({ target }) =>
              onChange({ permissions: { ...permissions, [name]: target.value } })
            }
          >
            {PERMISSION_STATES.map((state) => (
              <option key={state}>{state}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Keyboard visible
        <input
          type="checkbox"
          onChange={({ target }) => setKeyboardVisible(device, target.checked)}
        />
      </label>
      <label>
        Mail app installed
        <input
          type="checkbox"
          checked={device.hasMailApp}
          onChange={({ target }) => onChange({ hasMailApp: target.checked })}
        />
      </label>

      <h2>Camera: {device.viewfinder ? 'running' : 'stopped'}</h2>
      <textarea
        aria-label="Camera payload"
        value={payload}
        onChange={({ target }) => setPayload(target.value)}
      />
      <button disabled={!device.viewfinder} onClick={() => device.viewfinder?.onScan(payload)}>
        Send to camera
      </button>
    </>
  );
}
