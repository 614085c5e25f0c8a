import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/forms/CodeForm';
import { Header } from '@/components/layout/Header';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { updateDraft } from '@/store/reducers/formSlice';
import { selectDraft } from '@/store/selectors';
import { saveDraft } from '@/store/thunks/createThunks';
import type { DraftChangeListener } from '@/types/CodeDraft';

export default function CreateScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const resetCount = useAppSelector((state) => state.form.resetCount);
  const handleChange = useCallback<DraftChangeListener>(
    (fields) => dispatch(updateDraft(fields)),
    [dispatch],
  );

  async function saveCode(): Promise<void> {
    const codeId = await dispatch(saveDraft());
    router.push(`/code/${codeId}`);
  }

  // The key makes each new draft start at the top, with its password masked.
  return (
    <CodeForm
      key={resetCount}
      header={<Header title={t('tabs.create')} />}
      draft={draft}
      onChange={handleChange}
      onSave={saveCode}
    />
  );
}
