import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNote, Note } from '@/components/common/Note';
import { isMissingValueError, type DraftErrorCode } from '@/domain/codeDraft';

/** Says why the form shows no QR code. */
export function DraftErrorNote({ error }: { error: DraftErrorCode }): ReactNode {
  const { t } = useTranslation();
  const text = t(`validation.${error}`);
  return isMissingValueError(error) ? <Note text={text} /> : <ErrorNote text={text} />;
}
