import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/common/Note';
import { LanguageRow } from '@/components/lists/LanguageRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import type { CardOptions } from '@/types/Print';
import type { WifiCode } from '@/types/WifiCode';

type CardOptionFieldsProps = {
  codes: readonly WifiCode[];
  options: CardOptions;
  onChange: (options: CardOptions) => void;
};

export function CardOptionFields({ codes, options, onChange }: CardOptionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const hasPassword = codes.some(({ security }) => security !== 'nopass');
  return (
    <>
      <RowGroup>
        {hasPassword && (
          <SwitchRow
            icon="key-outline"
            label={t('sharing.includePassword')}
            isOn={options.includePassword}
            onChange={(includePassword) => onChange({ ...options, includePassword })}
          />
        )}
        <LanguageRow
          label={t('sharing.language')}
          value={options.language}
          onChange={(language) => onChange({ ...options, language })}
        />
      </RowGroup>
      {hasPassword && <Note text={t('sharing.passwordNote')} />}
    </>
  );
}
