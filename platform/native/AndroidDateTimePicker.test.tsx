import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const createPicker = props => (
  <AndroidDateTimePicker mode="date" title="Use by" value={new Date()} {...props} />
);
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('confirms the chosen date', () => {
  const onConfirm = jest.fn();
  render(createPicker({ onConfirm }));
  getDialogOptions().onValueChange({}, new Date(2027, 6, 19));
  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 6, 19));
});

test('cancels when the dialog is dismissed', () => {
  const onCancel = jest.fn();
  render(createPicker({ onCancel }));
  getDialogOptions().onDismiss();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a render with new callbacks does not reset the dialog', () => {
  render(createPicker({ onConfirm: jest.fn() }));
  screen.rerender(createPicker({ onConfirm: jest.fn() }));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  render(createPicker()).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
