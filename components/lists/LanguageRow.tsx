import type { ReactNode } from 'react';

import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import type { Language } from '@/types/Settings';

import { PickerRow, type ChoiceProps } from './PickerRow';

export function LanguageRow(
  props: Pick<ChoiceProps<Language>, 'label' | 'value' | 'onChange'>,
): ReactNode {
  return (
    <PickerRow
      icon="translate"
      options={LANGUAGES}
      getOptionLabel={(language) => LANGUAGE_NAMES[language]}
      {...props}
    />
  );
}
