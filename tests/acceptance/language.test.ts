import { screen } from '@testing-library/react-native';

import { launchApp, listControls, tapControls } from '@/tests/support/app';

test('check 12: switching to German changes every tab and screen without a restart', async () => {
  await launchApp();
  await tapControls('History', 'Scan', 'Settings', 'Language', 'Deutsch');

  expect(listControls(/^(Erstellen|Verlauf|Scannen|Einstellungen)$/)).toHaveLength(4);
  expect(screen.getByText('Alle Daten löschen')).toBeOnTheScreen();
  await tapControls('Erstellen');
  expect(screen.getByLabelText('Netzwerkname')).toBeOnTheScreen();
  await tapControls('Verlauf');
  expect(screen.getByText('Noch keine Codes')).toBeOnTheScreen();
  await tapControls('Scannen');
  expect(screen.getByText('Richte die Kamera auf einen WLAN-QR-Code')).toBeOnTheScreen();
});
