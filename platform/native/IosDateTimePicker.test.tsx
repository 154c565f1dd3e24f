import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const chosenDate = new Date(2027, 6, 19);

function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const value = new Date(2027, 0, 1);
  render(<IosDateTimePicker mode="date" title="Use by" value={value} {...callbacks} {...props} />);
  return callbacks;
}

function chooseDate() {
  act(() => NativeDateTimePicker.mock.lastCall[0].onValueChange({}, chosenDate));
}

test('Done confirms the chosen date', () => {
  const { onConfirm } = renderPicker();
  chooseDate();
  fireEvent.press(screen.getByText('Done'));
  expect(onConfirm).toHaveBeenCalledWith(chosenDate);
});

test('Cancel discards the chosen date', () => {
  const { onConfirm, onCancel } = renderPicker();
  chooseDate();
  fireEvent.press(screen.getByText('Cancel'));
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('an initial value before the minimum is confirmed as the minimum', () => {
  const { onConfirm } = renderPicker({ minimumDate: chosenDate });
  fireEvent.press(screen.getByText('Done'));
  expect(onConfirm).toHaveBeenCalledWith(chosenDate);
});
