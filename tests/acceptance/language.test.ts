import { screen } from '@testing-library/react-native';

import { launchApp, tapControls } from '@/tests/support/app';

test('check 12: switching to German changes every tab and screen without a restart', async () => {
  await launchApp();
  await tapControls('History', 'Scan', 'Settings', 'Language', 'Deutsch');

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Erstellen',
    'Verlauf',
    'Scannen',
    'Einstellungen',
  ]);
  expect(screen.getByText('Alle Daten löschen')).toBeOnTheScreen();
  await tapControls('Erstellen');
  expect(screen.getByLabelText('Netzwerkname')).toBeOnTheScreen();
  await tapControls('Verlauf');
  expect(screen.getByText('Noch keine Codes')).toBeOnTheScreen();
  await tapControls('Scannen');
  expect(screen.getByText('Richte die Kamera auf einen WLAN-QR-Code')).toBeOnTheScreen();
});
