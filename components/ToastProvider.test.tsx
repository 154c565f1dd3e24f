import { act, renderHook, screen } from '@testing-library/react-native';
import { useShowToast } from '../contexts/ToastContext';
import { ToastProvider } from './ToastProvider';

test.each([
  ['keeps', false, 1],
  ['dismisses', true, 0],
])('a toast %s an earlier Undo when replacesAll is %s', (_verb, replacesAll, expectedCount) => {
  const { result } = renderHook(useShowToast, { wrapper: ToastProvider });
  act(() =>
    result.current({ message: 'Milk deleted', action: { label: 'Undo', onPress: jest.fn() } }),
  );

  act(() => result.current({ message: 'Your data is deleted.', replacesAll }));

  expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
});
