import { planReminders } from '@/domain/reminderPlan';
import { i18n } from '@/services/i18n';
import {
  ACTIVE_PASS,
  buildTestCode,
  EXPIRED_PASS,
  NOW_MS,
  PERMANENT_CODE,
  REVOKED_PASS,
} from '@/tests/support/records';

function planTitles(codes) {
  return planReminders(codes, NOW_MS, i18n.getFixedT('en')).map(
    ({ notification }) => notification.title,
  );
}

test('plans a reminder only for an active pass', () => {
  const codes = [PERMANENT_CODE, ACTIVE_PASS, EXPIRED_PASS, REVOKED_PASS].map((description) =>
    buildTestCode(description),
  );
  expect(planTitles(codes)).toEqual(['Guest pass for Room 4 has expired']);
});

test.each([
  ['Upstairs', 'Guest pass for Upstairs has expired'],
  [null, 'Guest pass for CafeNet has expired'],
])('names a pass that has no guest name and the label %s', (label, expectedTitle) => {
  expect(planTitles([buildTestCode(ACTIVE_PASS, { guestName: null, label })])).toEqual([
    expectedTitle,
  ]);
});

test('does not group passes that have only their expiry in common', () => {
  expect(planTitles([buildTestCode(ACTIVE_PASS), buildTestCode(ACTIVE_PASS)])).toHaveLength(2);
});
