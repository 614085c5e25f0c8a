import { MAX_NAME_LENGTH, MAX_SSID_BYTES } from '@/constants/limits';

export function isSsidTooLong(ssid: string): boolean {
  return new TextEncoder().encode(ssid).length > MAX_SSID_BYTES;
}

export function isNameTooLong(name: string): boolean {
  return Array.from(name.trim()).length > MAX_NAME_LENGTH;
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
