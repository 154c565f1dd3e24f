import { render, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Text } from '../../components/Text';
import { EntryEditorSheet } from './EntryEditorSheet';

async function closeEditedSheet() {
  const onClose = jest.fn();
  render(
    <EntryEditorSheet title="Step 1" removeLabel="Remove step" hasChanges onClose={onClose}>
      <Text>Boil the rice.</Text>
    </EntryEditorSheet>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  return { onClose };
}

test('the discard question opens no second modal', async () => {
  await closeEditedSheet();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('"Discard" closes the sheet', async () => {
  const { onClose } = await closeEditedSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('"Keep editing" returns to the entry', async () => {
  await closeEditedSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
  expect(screen.getByText('Boil the rice.')).toBeOnTheScreen();
});
