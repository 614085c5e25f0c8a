import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NEXT_FIELD_PROPS, TextField } from '@/components/inputs/TextField';
import { RowGroup } from '@/components/lists/RowGroup';
import type { CodeDraft, DraftChangeListener } from '@/types/CodeDraft';

import { GuestListChip } from './GuestListChip';

type GuestFieldsProps = Pick<CodeDraft, 'label' | 'guestName'> & {
  labelError: string | null;
  guestNameError: string | null;
  hasGuestListChip: boolean;
  onChange: DraftChangeListener;
};

export const GuestFields = memo(function GuestFields({
  labelError,
  guestNameError,
  hasGuestListChip,
  onChange,
  ...values
}: GuestFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <TextField
        label={t('fields.label')}
        placeholder={t('fields.optional')}
        value={values.label}
        onChangeText={(label) => onChange({ label })}
        error={labelError}
        isErrorDeferred
        {...NEXT_FIELD_PROPS}
      />
      <TextField
        label={t('fields.guestName')}
        placeholder={t('fields.optional')}
        value={values.guestName}
        onChangeText={(guestName) => onChange({ guestName })}
        error={guestNameError}
        isErrorDeferred
        autoCapitalize="words"
        returnKeyType="done"
        accessory={hasGuestListChip && <GuestListChip />}
      />
    </RowGroup>
  );
});
