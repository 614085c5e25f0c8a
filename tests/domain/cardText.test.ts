import { createCardTextBuilder } from '@/domain/cardText';
import { createLocalization } from '@/services/i18n';
import { buildTestCode, CAFE } from '@/tests/support/records';

function buildCardText(network) {
  return createCardTextBuilder(
    createLocalization('en', false),
    true,
  )({ code: buildTestCode({ network }), network });
}

test('addresses a card without a guest name to "Guest"', () => {
  expect(buildCardText(CAFE).guestName).toBe('Guest');
});

test('has no password field for an open network, and "No expiry" for a permanent code', () => {
  const { fields } = buildCardText({ ...CAFE, security: 'nopass', password: null });
  expect(fields.map(({ value }) => value)).toEqual(['CafeNet', 'No expiry']);
});

test('says that a network is hidden and gives its security type', () => {
  expect(buildCardText({ ...CAFE, hidden: true }).fields).toContainEqual({
    kind: 'hidden',
    label: 'Hidden network',
    value: 'Security: WPA/WPA2',
  });
});
