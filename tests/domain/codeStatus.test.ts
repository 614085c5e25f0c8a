import { getCodeStatus, hasExpiryBetween } from '@/domain/codeStatus';
import {
  ACTIVE_PASS,
  buildTestCode,
  EXPIRED_PASS,
  HOUR_MS,
  MINUTE_MS,
  NOW_MS,
  PERMANENT_CODE,
  REVOKED_PASS,
} from '@/tests/support/records';

test.each([
  ['permanent without an expiry', PERMANENT_CODE, HOUR_MS, 'permanent'],
  ['active until the last millisecond', ACTIVE_PASS, 30 * MINUTE_MS - 1, 'active'],
  ['expired from the expiry on', ACTIVE_PASS, 30 * MINUTE_MS, 'expired'],
  ['revoked even after the expiry', REVOKED_PASS, HOUR_MS, 'revoked'],
  ['active again if the clock goes back', EXPIRED_PASS, -HOUR_MS, 'active'],
])('a code is %s', (_title, description, offsetMs, expectedStatus) => {
  expect(getCodeStatus(buildTestCode(description), NOW_MS + offsetMs)).toBe(expectedStatus);
});

test('detects an expiry that the clock crosses backwards', () => {
  expect(hasExpiryBetween([buildTestCode(ACTIVE_PASS)], NOW_MS + HOUR_MS, NOW_MS)).toBe(true);
});
