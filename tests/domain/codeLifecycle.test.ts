import { applyExtension, applyRevocation } from '@/domain/codeLifecycle';
import {
  ACTIVE_PASS,
  buildTestCode,
  EXPIRED_PASS,
  HOUR_MS,
  NOW_MS,
  PERMANENT_CODE,
  REVOKED_PASS,
} from '@/tests/support/records';

const ONE_HOUR = { kind: 'minutes', minutes: 60 };

test('extends an active pass from its expiry', () => {
  expect(applyExtension(buildTestCode(ACTIVE_PASS), ONE_HOUR, NOW_MS)).toMatchObject({
    expiresAt: '2027-01-08T10:11:00.000Z',
    durationMinutes: 90,
  });
});

test('extends an expired pass from the current time', () => {
  expect(applyExtension(buildTestCode(EXPIRED_PASS), ONE_HOUR, NOW_MS)).toMatchObject({
    expiresAt: '2027-01-08T09:41:00.000Z',
    durationMinutes: 60,
  });
});

test.each([
  ['permanent', PERMANENT_CODE],
  ['revoked', REVOKED_PASS],
])('refuses to extend a %s code', (_status, description) => {
  expect(() => applyExtension(buildTestCode(description), ONE_HOUR, NOW_MS)).toThrow(
    'must be active or expired',
  );
});

test('keeps the time of the first revocation', () => {
  expect(applyRevocation(buildTestCode(REVOKED_PASS), NOW_MS).revokedAt).toBe(
    '2027-01-08T08:31:00.000Z',
  );
});

test('advances updatedAt even if the clock went back', () => {
  expect(applyRevocation(buildTestCode(ACTIVE_PASS), NOW_MS - HOUR_MS).updatedAt).toBe(
    '2027-01-08T08:41:00.001Z',
  );
});
