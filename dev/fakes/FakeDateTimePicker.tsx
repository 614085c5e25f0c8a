import type { DateTimePickerProps } from '@/types/Services';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

/** The browser's own date and time input. A test fires `change` on it. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <input
      type="datetime-local"
      aria-label={props.accessibilityLabel}
      defaultValue={formatInputValue(props.valueMs)}
      min={formatInputValue(props.minimumMs)}
      max={formatInputValue(props.maximumMs)}
      onChange={({ target }) => target.value && props.onChange(new Date(target.value).getTime())}
      style={{
        colorScheme: props.colorScheme,
        padding: 16,
        border: 0,
        background: 'none',
        font: '16px Roboto-Regular',
      }}
    />
  );
}

function formatInputValue(timeMs: number): string {
  return format(timeMs, "yyyy-MM-dd'T'HH:mm");
}
