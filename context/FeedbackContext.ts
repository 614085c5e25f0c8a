import type { IconName } from '@/types/IconName';
import type { ProgressListener } from '@/types/Progress';

import { createRequiredContext } from './createRequiredContext';

export type ToastAction = { readonly label: string; readonly onPress: () => void };

export type Confirmation = {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  /** Defaults to "Cancel". Null shows only the confirm button. */
  readonly cancelLabel?: string | null;
  readonly isDestructive?: boolean;
};

export type Feedback = {
  showToast(message: string, action?: ToastAction): void;
  /** Shows a dialog and returns whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Blocks the screen with a progress dialog while a slow `task` runs. */
  runWithProgress<Result>(
    title: string,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result>;
};

export const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('FeedbackContext');
