import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '../picker/AndroidDateTimePicker';
import { IosDateTimePicker } from '../picker/IosDateTimePicker';
import { fromPickerDate, toPickerDate } from '../picker/pickerValues';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createProps(overrides = {}) {
  return {
    mode: 'date' as const,
    value: '2027-03-28',
    title: 'Date',
    confirmLabel: 'Done',
    locale: 'en-GB',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['date', '2027-03-28'],
  ['date', '1948-12-31'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:55'],
] as const)('the %s %s survives the conversion to a native value', (mode, value) => {
  expect(fromPickerDate(mode, toPickerDate(mode, value))).toBe(value);
});

describe('Android', () => {
  test('a time is edited in UTC, whatever the zone of the device', () => {
    render(<AndroidDateTimePicker {...createProps({ mode: 'time', value: '09:30' })} />);

    expect(openDialog.mock.lastCall[0]).toMatchObject({
      timeZoneName: 'GMT',
      value: new Date('2000-01-01T09:30Z'),
    });
  });

  test('a maximum alone leaves dates before 1970 selectable', () => {
    render(<AndroidDateTimePicker {...createProps({ maximum: '2027-04-01' })} />);

    expect(openDialog.mock.lastCall[0].minimumDate.getFullYear()).toBe(1900);
  });

  test('another render does not reopen the dialog', () => {
    render(<AndroidDateTimePicker {...createProps()} />);

    screen.rerender(<AndroidDateTimePicker {...createProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('the selection goes to the latest onConfirm', () => {
    const latestProps = createProps();
    render(<AndroidDateTimePicker {...createProps()} />);
    screen.rerender(<AndroidDateTimePicker {...latestProps} />);

    openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 3, 2, 12));

    expect(latestProps.onConfirm).toHaveBeenCalledWith('2027-04-02');
  });
});

describe('iOS', () => {
  test('Done confirms the selection', () => {
    const props = createProps({ mode: 'time', value: '09:30' });
    render(<IosDateTimePicker {...props} />);
    const { onValueChange } = jest.mocked(NativeDateTimePicker).mock.lastCall[0];

    act(() => onValueChange({}, new Date('2000-01-01T14:15Z')));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([['14:15']]);
  });

  test('a value below the minimum is confirmed as the displayed minimum', () => {
    const props = createProps({ minimum: '2027-04-05' });
    render(<IosDateTimePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-04-05');
  });
});
