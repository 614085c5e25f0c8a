export const QR_ERROR_CORRECTION_LEVEL = 'M';

export const QR_QUIET_ZONE_MODULES = 4;

/** Width of the QR code for the shortest Wi-Fi payload. */
export const QR_MIN_MODULES = 25;
