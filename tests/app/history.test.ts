import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { generateRecords } from '@/dev/generatedData';
import { installRecords } from '@/dev/installRecords';
import {
  advanceTime,
  getControl,
  installCodes,
  launchApp,
  listHistoryRows,
  phone,
  runEvent,
  tapControls,
  typeText,
} from '@/tests/support/app';
import {
  ACTIVE_PASS,
  EXPIRED_PASS,
  LOFT,
  MINUTE_MS,
  NOW_MS,
  REVOKED_PASS,
  SECOND_MS,
} from '@/tests/support/records';

const SCANNED_CODE = { network: LOFT, isScanned: true, ageMinutes: 5 };

async function openHistory() {
  await installCodes(EXPIRED_PASS, ACTIVE_PASS, REVOKED_PASS, SCANNED_CODE);
  await launchApp('/history');
}

test('lists the newest code first', async () => {
  await openHistory();
  expect(listHistoryRows()).toEqual([
    'CafeNet · Room 4 · Active',
    'Harbor Loft · Scanned · Permanent',
    'CafeNet · Room 3 · Revoked',
    'CafeNet · Room 2 · Expired',
  ]);
});

test.each([
  ['Permanent', 'Harbor Loft · Scanned · Permanent'],
  ['Active', 'CafeNet · Room 4 · Active'],
  ['Expired', 'CafeNet · Room 2 · Expired'],
  ['Revoked', 'CafeNet · Room 3 · Revoked'],
  ['Scanned', 'Harbor Loft · Scanned · Permanent'],
])('applies the %s filter', async (filter, expectedRow) => {
  await openHistory();
  await tapControls(filter);
  expect(listHistoryRows()).toEqual([expectedRow]);
});

test('searches across the network name and the guest name', async () => {
  await openHistory();
  await typeText(/^Search/, '3 café');
  expect(listHistoryRows()).toEqual(['CafeNet · Room 3 · Revoked']);
});

test('says that nothing matches and offers to show all codes', async () => {
  await openHistory();
  await typeText(/^Search/, 'attic');
  expect(screen.getByText('No matching codes')).toBeOnTheScreen();
  await tapControls('Show all codes');
  expect(listHistoryRows()).toHaveLength(4);
});

test('moves a pass to the Expired filter when it expires', async () => {
  await openHistory();
  await tapControls('Expired');
  jest.setSystemTime(NOW_MS + 30 * MINUTE_MS);
  await advanceTime(SECOND_MS);
  expect(listHistoryRows()).toContain('CafeNet · Room 4 · Expired');
});

test('enters select mode with a long-pressed row selected', async () => {
  await openHistory();
  await runEvent(() => fireEvent(getControl(/Room 4/), 'longPress'));
  expect(getControl(/Room 4/)).toBeChecked();
  expect(phone.device.hapticSignals).toEqual(['selection']);
});

test('selects only the matching rows with Select all', async () => {
  await openHistory();
  await typeText(/^Search/, 'room');
  await tapControls('Select', 'Select all', 'Delete (3)', 'Delete', 'Clear search');
  expect(listHistoryRows()).toEqual(['Harbor Loft · Scanned · Permanent']);
});

test('drops the rows that a filter hides from the selection', async () => {
  await openHistory();
  await tapControls('Select', 'Select all', 'Active', 'All');
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('shows the progress of a slow deletion', async () => {
  await installCodes(ACTIVE_PASS, EXPIRED_PASS, REVOKED_PASS);
  await launchApp('/history');
  const { deleteItem } = phone.services.secureStore;
  phone.services.secureStore.deleteItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(deleteItem(key)), SECOND_MS));
  await tapControls('Select', 'Select all', 'Delete (3)', 'Delete');
  await advanceTime(2 * SECOND_MS);
  expect(screen.getByRole('progressbar', { name: 'Deleting codes' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('reads no password', async () => {
  const getItem = jest.spyOn(phone.services.secureStore, 'getItem');
  await openHistory();
  expect(getItem).not.toHaveBeenCalledWith(expect.stringMatching(/^password\./));
});

test('re-renders only the time left on a countdown tick', async () => {
  await openHistory();
  const listProps = screen.UNSAFE_getByType(FlashList.type).props;
  const rowProps = getControl(/Room 4/).props;
  await advanceTime(SECOND_MS);
  expect(screen.getByText('00:29:59 left')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(FlashList.type).props === listProps).toBe(true);
  expect(getControl(/Room 4/).props === rowProps).toBe(true);
});

test('mounts only a screenful of rows for 10,000 codes', async () => {
  await installRecords(phone.device, generateRecords(10_000, NOW_MS));
  await launchApp('/history');
  await tapControls('Select', 'Select all');
  expect(screen.getByText('10000 selected')).toBeOnTheScreen();
  expect(listHistoryRows().length).toBeGreaterThanOrEqual(10);
  expect(listHistoryRows().length).toBeLessThanOrEqual(20);
});
