import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

const { scrollTo, getNativeScrollRef } = ScrollView.prototype;

function openKeyboard({ input, viewportHeight, scrollOffset = 0 }) {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(
      input && { measureLayout: (_view, onSuccess) => onSuccess(0, input.top, 300, input.height) },
    );
  render(<FormScrollView testID="form" />);
  const form = screen.getByTestId('form');
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
}

beforeEach(() => {
  scrollTo.mockClear();
  getNativeScrollRef.mockReturnValue({});
});

test('scrolls to an input below the viewport', () => {
  openKeyboard({ input: { top: 500, height: 50 }, viewportHeight: 300 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 282 });
});

test('keeps the top of an input that is taller than the viewport', () => {
  openKeyboard({ input: { top: 500, height: 400 }, viewportHeight: 300 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 468 });
});

test('does not scroll when the input is already visible', () => {
  openKeyboard({ input: { top: 500, height: 50 }, viewportHeight: 300, scrollOffset: 400 });
  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll when no input has the focus', () => {
  openKeyboard({ input: null, viewportHeight: 300 });
  expect(scrollTo).not.toHaveBeenCalled();
});
