import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import '../../src/locales/i18n';
import {DatePicker} from '../../src/native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const CHANGE_EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};
const props = {
  title: 'Purchase date',
  initialDate: '2018-06-12',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('confirms the local calendar date when the user presses Done', () => {
    render(<DatePicker {...props} />);

    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      CHANGE_EVENT,
      new Date(2020, 6, 1, 0, 30),
    );
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(props.onConfirm.mock.calls).toEqual([['2020-07-01']]);
  });

  it('confirms the nearest allowed date when initialDate is out of range', () => {
    render(<DatePicker {...props} minimumDate="2027-01-11" />);

    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-11');
  });

  it('cancels', () => {
    render(<DatePicker {...props} />);

    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('opens the dialog on the initial date, within its limits', () => {
    render(<DatePicker {...props} maximumDate="2027-01-10" />);

    expect(openDialog.mock.lastCall?.[0]).toMatchObject({
      value: new Date(2018, 5, 12),
      maximumDate: new Date(2027, 0, 10),
    });
  });

  it('confirms the local calendar date', () => {
    render(<DatePicker {...props} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date(2020, 6, 1, 23, 30));

    expect(props.onConfirm).toHaveBeenCalledWith('2020-07-01');
  });

  it('cancels when the dialog is dismissed', () => {
    render(<DatePicker {...props} />);

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when a callback changes', () => {
    render(<DatePicker {...props} />);

    screen.rerender(<DatePicker {...props} onConfirm={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});
