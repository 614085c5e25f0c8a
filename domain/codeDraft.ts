import type { CodeDraft } from '@/types/CodeDraft';
import type { Duration } from '@/types/Duration';
import type { WifiCode } from '@/types/WifiCode';
import type { Credentials, WifiNetwork } from '@/types/WifiNetwork';

import { toDuration, validateDuration, type DurationErrorCode } from './duration';
import { trimToNull } from './text';
import { validateName, validatePassword, validateSsid, type FieldErrorCode } from './validation';

export type DraftErrorCode = FieldErrorCode | DurationErrorCode;

export type DraftErrors = Record<
  'ssid' | 'password' | 'label' | 'guestName' | 'duration',
  DraftErrorCode | null
>;

/** The result of the edit form. */
export type CodeEdit = Pick<WifiCode, 'hidden' | 'label' | 'guestName'> & {
  /** Null if unchanged. */
  readonly credentials: Credentials | null;
  /** Null if unchanged. */
  readonly duration: Duration | null;
};

/** `password` is null for an open network and for an unreadable password. */
export function createDraftFromCode(code: WifiCode, password: string | null): CodeDraft {
  return {
    ssid: code.ssid,
    security: code.security,
    password: password ?? '',
    hidden: code.hidden,
    label: code.label ?? '',
    guestName: code.guestName ?? '',
    duration: toDuration(code.durationMinutes),
  };
}

export function getDraftNetwork({ ssid, security, password, hidden }: CodeDraft): WifiNetwork {
  return { ssid, security, password: security === 'nopass' ? null : password, hidden };
}

export function getCodeEdit(draft: CodeDraft, savedDraft: CodeDraft): CodeEdit {
  return {
    hidden: draft.hidden,
    label: trimToNull(draft.label),
    guestName: trimToNull(draft.guestName),
    credentials: hasSameCredentials(draft, savedDraft) ? null : getDraftNetwork(draft),
    duration: hasSameDuration(draft, savedDraft) ? null : draft.duration,
  };
}

/** With `savedDraft`, the initial values of an edit, an unchanged password or duration is valid. */
export function validateDraft(
  draft: CodeDraft,
  nowMs: number,
  savedDraft?: CodeDraft,
): DraftErrors {
  const keepsPassword = savedDraft !== undefined && canKeepPassword(draft, savedDraft);
  const keepsDuration = savedDraft !== undefined && hasSameDuration(draft, savedDraft);
  return {
    ssid: validateSsid(draft.ssid),
    password: keepsPassword ? null : validatePassword(draft.password, draft.security),
    label: validateName(draft.label),
    guestName: validateName(draft.guestName),
    duration: keepsDuration ? null : validateDuration(draft.duration, nowMs),
  };
}

/** Returns the error of the topmost invalid field. */
export function getFirstError(errors: DraftErrors): DraftErrorCode | null {
  return errors.ssid ?? errors.password ?? errors.label ?? errors.guestName ?? errors.duration;
}

/** An empty field is not a mistake: the form prompts for it in neutral colors. */
export function isMissingValueError(error: DraftErrorCode): boolean {
  return error === 'ssid-required' || error === 'password-required';
}

export function hasSameDuration(draft: CodeDraft, savedDraft: CodeDraft): boolean {
  return JSON.stringify(draft.duration) === JSON.stringify(savedDraft.duration);
}

export function hasUnsavedChanges(draft: CodeDraft, savedDraft: CodeDraft): boolean {
  return JSON.stringify(draft) !== JSON.stringify(savedDraft);
}

function hasSamePassword(draft: CodeDraft, savedDraft: CodeDraft): boolean {
  if (draft.security !== savedDraft.security) return false;
  return draft.security === 'nopass' || draft.password === savedDraft.password;
}

function hasSameCredentials(draft: CodeDraft, savedDraft: CodeDraft): boolean {
  return draft.ssid === savedDraft.ssid && hasSamePassword(draft, savedDraft);
}

/**
 * A scanned password can break the form's rules and still be kept. An unreadable one, which is
 * empty in `savedDraft`, can be kept only with its SSID.
 */
function canKeepPassword(draft: CodeDraft, savedDraft: CodeDraft): boolean {
  return savedDraft.password === ''
    ? hasSameCredentials(draft, savedDraft)
    : hasSamePassword(draft, savedDraft);
}
