import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { CodeForm } from '@/components/forms/CodeForm';
import { DeletedCodeScreen } from '@/components/layout/DeletedCodeScreen';
import { BackHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { createDraftFromCode, getCodeEdit, hasUnsavedChanges } from '@/domain/codeDraft';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCodeNetwork } from '@/hooks/useCodeNetwork';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useRouteCode } from '@/hooks/useRouteCode';
import { editCode } from '@/store/thunks/editThunks';
import type { DraftChangeListener } from '@/types/CodeDraft';
import type { WifiCode } from '@/types/WifiCode';

export default function EditScreen(): ReactNode {
  const code = useRouteCode();
  // A save that fails and rolls back changes the stored code twice; the form must outlive that.
  const [initialCode] = useState(code);
  return code && initialCode ? <EditFormLoader code={initialCode} /> : <DeletedCodeScreen />;
}

function EditFormLoader({ code }: { code: WifiCode }): ReactNode {
  const [state] = useCodeNetwork(code);
  if (state.kind === 'loading') {
    return (
      <ScrollScreen header={<BackHeader />}>
        <LoadingIndicator />
      </ScrollScreen>
    );
  }
  return (
    <EditForm code={code} password={state.kind === 'available' ? state.network.password : null} />
  );
}

function EditForm({ code, password }: { code: WifiCode; password: string | null }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [savedDraft] = useState(() => createDraftFromCode(code, password));
  const [draft, setDraft] = useState(savedDraft);
  const handleChange = useCallback<DraftChangeListener>(
    (fields) => setDraft((previous) => ({ ...previous, ...fields })),
    [],
  );
  const closeSavedScreen = useDiscardConfirmation(hasUnsavedChanges(draft, savedDraft));

  async function saveEdit(): Promise<void> {
    await dispatch(editCode(code.id, getCodeEdit(draft, savedDraft)));
    closeSavedScreen();
  }

  return (
    <CodeForm
      header={<BackHeader title={t('form.editTitle')} />}
      draft={draft}
      saved={{ code, draft: savedDraft }}
      onChange={handleChange}
      onSave={saveEdit}
    />
  );
}
