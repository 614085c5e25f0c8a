import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  installCodes,
  launchApp,
  openCode,
  scanPayload,
  tapControls,
  typeNetwork,
  typeText,
} from '@/tests/support/app';
import { ACTIVE_PASS, CAFE_PAYLOAD, SECOND_MS } from '@/tests/support/records';

const ROUTES = readdirSync('app', { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !path.includes('_layout'))
  .map((path) => `/${path.replaceAll('\\', '/').replace(/\(tabs\)\/|\/?index|\.tsx/g, '')}`);

const OVERLAYS = [
  ['/', 'Custom'],
  ['/', 'Until…'],
  ['/', 'Several guests'],
  ['/settings', 'Language'],
  ['/settings', 'Delete all data'],
  ['/code/[id]', 'More actions'],
  ['/code/[id]', 'Extend'],
];

async function openRoute(route) {
  const [code] = await installCodes(ACTIVE_PASS);
  const id = route.startsWith('/network') ? code.networkId : code.id;
  await launchApp(`${route.replace('[id]', id)}?codeId=${code.id}`);
}

/** Returns the reachable views that react to a tap or to typing. */
function listInteractiveViews() {
  return screen.UNSAFE_root.findAll(
    (view) =>
      typeof view.type === 'string' &&
      Boolean(view.props.onClick ?? view.props.onChangeText) &&
      !isHiddenFromAccessibility(view),
  );
}

function expectAccessibleControls() {
  const views = listInteractiveViews();
  expect(views.length).toBeGreaterThan(0);
  for (const { type, props } of views) {
    const role = type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
    const label = props.accessibilityLabel ?? props['aria-label'];
    expect({ role, label }).toEqual({
      role: expect.any(String),
      label: expect.stringMatching(/\S/),
    });
    if (['checkbox', 'radio', 'switch'].includes(role)) {
      expect({ label, ...props.accessibilityState }).toMatchObject({
        checked: expect.any(Boolean),
      });
    }
  }
}

test.each(ROUTES)('every control on %s has a role, a label and its state', async (route) => {
  await openRoute(route);
  expectAccessibleControls();
});

test.each(OVERLAYS)(
  'every control in the overlay of %s "%s" has a role, a label and its state',
  async (route, label) => {
    await openRoute(route);
    await tapControls(label);
    expectAccessibleControls();
  },
);

test('hides the screen behind a sheet from the screen reader', async () => {
  await launchApp();
  await tapControls('Custom');
  expect(screen.queryByLabelText('Network name')).toBeNull();
});

test('announces a validation error once, not on every keystroke', async () => {
  await launchApp();
  await typeNetwork({ ssid: 'CafeNet', password: 'a' });
  await typeText('Password', 'ab');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['A WPA password has 8 to 63 characters, or exactly 64 hex digits.'],
  ]);
});

test('announces a scan result', async () => {
  await launchApp('/scan');
  await scanPayload(CAFE_PAYLOAD);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wi-Fi code found');
});

test('does not announce countdown ticks', async () => {
  await openCode(ACTIVE_PASS);
  await advanceTime(3 * SECOND_MS);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
