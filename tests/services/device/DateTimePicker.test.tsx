import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DateTimePicker } from '@/services/device/DateTimePicker';

import { describePlatform } from './platformTests';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

function renderPicker(props = {}) {
  render(
    <DateTimePicker
      valueMs={Date.parse('2027-01-11T10:00Z')}
      minimumMs={Date.parse('2027-01-10T12:05Z')}
      maximumMs={Date.parse('2027-02-09T12:00Z')}
      language="de"
      uses24HourClock
      colorScheme="dark"
      accentColor="#FFA726"
      accessibilityLabel="End time"
      onChange={onChange}
      renderTrigger={(openPicker) => <Text onPress={openPicker}>Change</Text>}
      {...props}
    />,
  );
}

beforeEach(() => jest.clearAllMocks());

describePlatform('ios', () => {
  test('shows a compact date-and-time picker limited to the range', () => {
    renderPicker();

    expect(screen.getByLabelText('End time').props).toMatchObject({
      mode: 'datetime',
      display: 'compact',
      value: new Date('2027-01-11T10:00Z'),
      minimumDate: new Date('2027-01-10T12:05Z'),
      maximumDate: new Date('2027-02-09T12:00Z'),
    });
  });

  test("uses the app's colors", () => {
    renderPicker();

    expect(screen.getByLabelText('End time').props).toMatchObject({
      themeVariant: 'dark',
      accentColor: '#FFA726',
    });
  });

  test.each([
    [true, 'de@hours=h23'],
    [false, 'de@hours=h12'],
  ])('encodes uses24HourClock=%s in the locale as %s', (uses24HourClock, expectedLocale) => {
    renderPicker({ uses24HourClock });

    expect(screen.getByLabelText('End time')).toHaveProp('locale', expectedLocale);
  });

  test('reports the picked time in milliseconds', () => {
    renderPicker();

    fireEvent(screen.getByLabelText('End time'), 'valueChange', {}, new Date(1_800_000_000_000));

    expect(onChange.mock.calls).toEqual([[1_800_000_000_000]]);
  });
});

describePlatform('android', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = (timestamp) => getOpenDialog().onValueChange({}, new Date(timestamp));

  function openPicker() {
    renderPicker();
    fireEvent.press(screen.getByText('Change'));
  }

  test('opens no dialog until the trigger is pressed', () => {
    renderPicker();

    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });

  test('opens a date dialog limited to the range', () => {
    openPicker();

    expect(getOpenDialog()).toMatchObject({
      mode: 'date',
      value: new Date('2027-01-11T10:00Z'),
      minimumDate: new Date('2027-01-10T12:05Z'),
      maximumDate: new Date('2027-02-09T12:00Z'),
    });
  });

  test('opens a time dialog for the picked date', () => {
    openPicker();
    confirmDialog('2027-01-15T10:00Z');

    expect(getOpenDialog()).toMatchObject({
      mode: 'time',
      value: new Date('2027-01-15T10:00Z'),
      is24Hour: true,
    });
  });

  test('reports nothing until the time is confirmed', () => {
    openPicker();
    confirmDialog('2027-01-15T10:00Z');

    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([
    ['reports a time inside the range unchanged', '2027-01-15T08:30Z', '2027-01-15T08:30Z'],
    ['raises an earlier time to the minimum', '2027-01-10T08:30Z', '2027-01-10T12:05Z'],
    ['lowers a later time to the maximum', '2027-02-09T20:00Z', '2027-02-09T12:00Z'],
  ])('%s', (_title, pickedTimestamp, expectedTimestamp) => {
    openPicker();
    confirmDialog(pickedTimestamp);
    confirmDialog(pickedTimestamp);

    expect(onChange.mock.calls).toEqual([[Date.parse(expectedTimestamp)]]);
  });
});
