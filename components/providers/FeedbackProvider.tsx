import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';

import { ConfirmationDialog } from '@/components/modals/ConfirmationDialog';
import { OverlayHost } from '@/components/modals/Overlay';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { Toast } from '@/components/modals/Toast';
import { FeedbackContext, type Feedback, type ToastAction } from '@/context/FeedbackContext';

/** A task that ends sooner shows no progress dialog. */
const PROGRESS_DELAY_MS = 150;

/** Hosts the toast, the confirmation dialog and the progress dialog above `children`. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ id: number; message: string; action?: ToastAction } | null>(
    null,
  );
  const [dialog, setDialog] = useState<ComponentProps<typeof ConfirmationDialog> | null>(null);
  const [progressTitle, setProgressTitle] = useState<string | null>(null);
  const [percent, setPercent] = useState<number | null>(null);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: (message, action) =>
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action })),

      async requestConfirmation(confirmation) {
        setToast(null);
        const isConfirmed = await new Promise<boolean>((onAnswer) =>
          setDialog({ confirmation, onAnswer }),
        );
        setDialog(null);
        return isConfirmed;
      },

      async runWithProgress(title, task) {
        const timer = setTimeout(() => setProgressTitle(title), PROGRESS_DELAY_MS);
        try {
          return await task((completedFraction) => setPercent(Math.floor(completedFraction * 100)));
        } finally {
          clearTimeout(timer);
          setProgressTitle(null);
          setPercent(null);
        }
      },
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        {children}
        {dialog && <ConfirmationDialog {...dialog} />}
        {progressTitle !== null && <ProgressDialog title={progressTitle} percent={percent} />}
      </OverlayHost>
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          action={toast.action}
          onDismiss={() => setToast(null)}
        />
      )}
    </FeedbackContext>
  );
}
