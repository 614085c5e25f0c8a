import { useState, type ReactNode } from 'react';

import { tapNotification, type ExportedFile, type FakeDevice } from '../fakes/fakeDevice';

export const TIME_FORMAT = new Intl.DateTimeFormat('en', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** Shows what the app has handed to the system. */
export function DeviceOutput({ device }: { device: FakeDevice }): ReactNode {
  return (
    <>
      <h2>System</h2>
      <p>Maximum brightness: {device.isPresenting ? 'on' : 'off'}</p>
      <p>Visits to the system’s app page: {device.systemSettingsOpenCount}</p>
      <p>Composed mails: {device.composedMessages.length}</p>
      <p>Queued crash events: {device.queuedCrashEvents.length}</p>

      <h2>Exported files: {device.exportedFiles.length}</h2>
      <ul aria-label="Exported files">
        {device.exportedFiles.map((file, index) => (
          <ExportedFileItem key={index} file={file} />
        ))}
      </ul>

      <h2>Scheduled notifications: {device.scheduledNotifications.size}</h2>
      <ul>
        {[...device.scheduledNotifications.values()].map((notification) => (
          <li key={notification.id}>
            <button onClick={() => tapNotification(device, notification)}>Tap</button>
            {notification.title} ({TIME_FORMAT.format(notification.triggerAtMs)})
          </li>
        ))}
      </ul>
    </>
  );
}

/** A printout opens in a new tab, where the browser can print it. Other files download. */
function ExportedFileItem({
  file: { destination, uri, bytes },
}: {
  file: ExportedFile;
}): ReactNode {
  const fileName = uri.split('/').at(-1);
  const isPrintout = uri.endsWith('.html');
  const [url] = useState(() =>
    URL.createObjectURL(new Blob([bytes.slice()], { type: isPrintout ? 'text/html' : '' })),
  );
  return (
    <li>
      {destination}:{' '}
      <a href={url} target="_blank" download={isPrintout ? undefined : fileName}>
        {fileName}
      </a>
      {uri.endsWith('.png') && <img src={url} alt="" />}
    </li>
  );
}
