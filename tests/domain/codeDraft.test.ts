import { createDraftFromCode, getCodeEdit, getFirstError, validateDraft } from '@/domain/codeDraft';
import { ACTIVE_PASS, buildTestCode, NOW_MS } from '@/tests/support/records';

function validateEdit(savedPassword, changes) {
  const savedDraft = createDraftFromCode(buildTestCode(ACTIVE_PASS), savedPassword);
  return getFirstError(validateDraft({ ...savedDraft, ...changes }, NOW_MS, savedDraft));
}

test('accepts an unchanged scanned password that the form would refuse', () => {
  expect(validateEdit('fig2', { ssid: 'SnackBar' })).toBeNull();
});

test('validates the password again when the security changes', () => {
  expect(validateEdit('sunny-day-42', { security: 'WEP' })).toBe('wep-length');
});

test('accepts a new label on a code whose password is unreadable', () => {
  expect(validateEdit(null, { label: 'Upstairs' })).toBeNull();
});

test('requires the password for a new SSID on a code whose password is unreadable', () => {
  expect(validateEdit(null, { ssid: 'SnackBar' })).toBe('password-required');
});

test('accepts an unchanged duration that extensions took past 30 days', () => {
  const draft = createDraftFromCode(
    buildTestCode(ACTIVE_PASS, { durationMinutes: 50_000 }),
    'sunny-day-42',
  );
  expect(validateDraft(draft, NOW_MS, draft).duration).toBeNull();
});

test('trims the names of an edit and marks the rest as unchanged', () => {
  const savedDraft = createDraftFromCode(buildTestCode(ACTIVE_PASS), 'sunny-day-42');
  expect(getCodeEdit({ ...savedDraft, label: ' Upstairs ', guestName: ' ' }, savedDraft)).toEqual({
    label: 'Upstairs',
    guestName: null,
    hidden: false,
    credentials: null,
    duration: null,
  });
});
