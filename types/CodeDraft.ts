import type { Duration } from './Duration';
import type { Security } from './WifiNetwork';

/** The values of the code form, as typed. */
export type CodeDraft = {
  readonly ssid: string;
  readonly security: Security;
  readonly password: string;
  readonly hidden: boolean;
  readonly label: string;
  readonly guestName: string;
  readonly duration: Duration;
};

export type DraftChangeListener = (changedFields: Partial<CodeDraft>) => void;
