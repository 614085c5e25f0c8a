import { useEffect, useState, type ReactNode } from 'react';

import { DeviceControls } from './DeviceControls';
import { DeviceOutput } from './DeviceOutput';
import type { FakeDevice } from '../fakes/fakeDevice';

const REFRESH_INTERVAL_MS = 500;

/** Controls and shows the simulated phone. It polls, because `device` is a plain mutable object. */
export function DevPanel({ device }: { device: FakeDevice }): ReactNode {
  const [realTime, setRealTime] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setRealTime(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function updateDevice(changes: Partial<FakeDevice>): void {
    Object.assign(device, changes);
    setRealTime(new Date());
  }

  return (
    <aside className="dev-panel">
      <DeviceControls device={device} realTimeMs={realTime.getTime()} onChange={updateDevice} />
      <DeviceOutput device={device} />
    </aside>
  );
}
