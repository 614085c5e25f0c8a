import { useEffect, useReducer, type ReactNode } from 'react';

import { DeviceControls } from './DeviceControls';
import { DeviceOutput } from './DeviceOutput';
import type { FakeDevice } from '../fakes/fakeDevice';

const REFRESH_INTERVAL_MS = 500;

/** Controls and shows the simulated phone. It polls, because `device` is a plain mutable object. */
export function DevPanel({ device }: { device: FakeDevice }): ReactNode {
  const [realTimeMs, refreshPanel] = useReducer(
    () => Date.now(),
    0,
    () => Date.now(),
  );

  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function updateDevice(changes: Partial<FakeDevice>): void {
    Object.assign(device, changes);
    refreshPanel();
  }

  return (
    <aside className="dev-panel">
      <DeviceControls device={device} realTimeMs={realTimeMs} onChange={updateDevice} />
      <DeviceOutput device={device} />
    </aside>
  );
}
