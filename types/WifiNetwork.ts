/** `WPA` covers WPA, WPA2 and WPA3. */
export type Security = 'WPA' | 'WEP' | 'nopass';

/** The values that identify a network. */
export type Credentials = {
  readonly ssid: string;
  readonly security: Security;
  /** Null exactly when `security` is `nopass`. */
  readonly password: string | null;
};

/** The values that a Wi-Fi QR code encodes. */
export type WifiNetwork = Credentials & { readonly hidden: boolean };
