import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/sheets/Sheet';

import { ActionRow } from './ActionRow';
import { CheckRow } from './CheckRow';
import type { RowLabelProps } from './Row';
import { RowGroup } from './RowGroup';

export type ChoiceProps<Value> = RowLabelProps & {
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
};

/** A row that shows `value` and opens a sheet with the options. */
export function PickerRow<Value extends string>({
  options,
  value,
  getOptionLabel,
  onChange,
  ...labelProps
}: ChoiceProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ActionRow value={getOptionLabel(value)} onPress={() => setIsOpen(true)} {...labelProps} />
      {isOpen && (
        <Sheet title={labelProps.label} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map((option) => (
              <CheckRow
                key={option}
                role="radio"
                label={getOptionLabel(option)}
                isChecked={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
