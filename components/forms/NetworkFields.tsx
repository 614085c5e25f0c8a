import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/inputs/PasswordField';
import { SegmentedRow } from '@/components/inputs/SegmentedRow';
import { NEXT_FIELD_PROPS, TextField } from '@/components/inputs/TextField';
import { RowGroup } from '@/components/lists/RowGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { getCredentialHint } from '@/domain/validation';
import type { CodeDraft, DraftChangeListener } from '@/types/CodeDraft';
import type { Security } from '@/types/WifiNetwork';

const SECURITY_OPTIONS: readonly Security[] = ['WPA', 'WEP', 'nopass'];

type NetworkFieldsProps = Pick<CodeDraft, 'ssid' | 'security' | 'password' | 'hidden'> & {
  ssidError: string | null;
  passwordError: string | null;
  onChange: DraftChangeListener;
};

export const NetworkFields = memo(function NetworkFields({
  ssidError,
  passwordError,
  onChange,
  ...values
}: NetworkFieldsProps): ReactNode {
  const { t } = useTranslation();
  const ssidHint = ssidError ? null : getCredentialHint(values.ssid);
  return (
    <RowGroup>
      <TextField
        label={t('fields.ssid')}
        placeholder={t('fields.ssidPlaceholder')}
        value={values.ssid}
        onChangeText={(ssid) => onChange({ ssid })}
        error={ssidError}
        isErrorDeferred
        hint={ssidHint && t(`hints.${ssidHint}`)}
        autoCapitalize="none"
        {...NEXT_FIELD_PROPS}
      />
      <SecurityRow value={values.security} onChange={onChange} />
      {values.security !== 'nopass' && (
        <PasswordField
          label={t('fields.password')}
          placeholder={t('fields.passwordPlaceholder')}
          value={values.password}
          onChangeText={(password) => onChange({ password })}
          error={passwordError}
          isErrorDeferred
          {...NEXT_FIELD_PROPS}
        />
      )}
      <HiddenRow value={values.hidden} onChange={onChange} />
    </RowGroup>
  );
});

// These two rows are memoized so that a keystroke in a text field does not re-render them.
type DraftRowProps<Value> = { value: Value; onChange: DraftChangeListener };

const SecurityRow = memo(function SecurityRow({
  value,
  onChange,
}: DraftRowProps<Security>): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedRow
      label={t('fields.security')}
      description={t('security.hint')}
      options={SECURITY_OPTIONS}
      value={value}
      getOptionLabel={(security) => t(`security.${security}`)}
      onChange={(security) => onChange({ security })}
    />
  );
});

const HiddenRow = memo(function HiddenRow({ value, onChange }: DraftRowProps<boolean>): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      label={t('fields.hidden')}
      isOn={value}
      onChange={(hidden) => onChange({ hidden })}
    />
  );
});
