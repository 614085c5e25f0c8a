import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/types/Services';

function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      mode="datetime"
      // The view ignores a style's width, and the other displays need more than 320 points.
      display="compact"
      value={new Date(props.valueMs)}
      minimumDate={new Date(props.minimumMs)}
      maximumDate={new Date(props.maximumMs)}
      // iOS has no `is24Hour`; it takes the hour cycle from the locale identifier.
      locale={`${props.language}@hours=${props.uses24HourClock ? 'h23' : 'h12'}`}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, dateTime) => props.onChange(dateTime.getTime())}
    />
  );
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(props.valueMs),
      minimumDate: new Date(props.minimumMs),
      maximumDate: new Date(props.maximumMs),
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  }

  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: props.uses24HourClock,
      // The time dialog ignores `minimumDate` and `maximumDate`.
      onValueChange: (_event, dateTime) =>
        props.onChange(clamp(dateTime, { start: props.minimumMs, end: props.maximumMs }).getTime()),
    });
  }

  return props.renderTrigger(openDateDialog);
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
