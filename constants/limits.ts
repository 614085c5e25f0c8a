export const MAX_SSID_BYTES = 32;

/** Applies to labels, guest names and network names, in Unicode code points. */
export const MAX_NAME_LENGTH = 40;

export const MIN_DURATION_MINUTES = 5;
export const MAX_DURATION_MINUTES = 30 * 24 * 60;

export const MAX_GUEST_COUNT = 500;
export const MAX_PRINTED_CODE_COUNT = 500;

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

export const MAX_BACKUP_BYTES = 32 * 1024 * 1024;
