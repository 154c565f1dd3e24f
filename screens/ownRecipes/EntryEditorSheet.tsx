import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

interface EntryEditorSheetProps {
  title: string;
  removeLabel: string;
  hasChanges: boolean;
  onDone: () => void;
  onRemove: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The frame for editing one ingredient or step. It asks before edits are lost. */
export function EntryEditorSheet({
  title,
  removeLabel,
  hasChanges,
  onDone,
  onRemove,
  onClose,
  children,
}: EntryEditorSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // Not a nested dialog: iOS cannot close a dialog and its sheet at once.
  if (isConfirmingDiscard) {
    const keepEditing = () => setIsConfirmingDiscard(false);
    return (
      <Sheet
        title="Discard your changes?"
        onClose={keepEditing}
        footer={
          <>
            <Button label="Discard" variant="danger" onPress={onClose} />
            <Button label="Keep editing" variant="secondary" onPress={keepEditing} />
          </>
        }
      >
        <Text color="textMuted">They haven’t been saved yet.</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={() => (hasChanges ? setIsConfirmingDiscard(true) : onClose())}
      footer={
        <View className="flex-row items-center gap-2.5">
          <IconButton
            icon={Trash}
            label={removeLabel}
            variant="outlined"
            color="danger"
            onPress={onRemove}
          />
          <Button label="Done" className="flex-1" onPress={onDone} />
        </View>
      }
    >
      {children}
    </Sheet>
  );
}
