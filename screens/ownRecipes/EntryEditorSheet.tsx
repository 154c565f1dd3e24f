import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { DiscardChangesDialog } from '../../components/UnsavedChangesGuard';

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
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={() => (hasChanges ? setIsDiscardDialogOpen(true) : onClose())}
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
      {isDiscardDialogOpen && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsDiscardDialogOpen(false)} />
      )}
    </Sheet>
  );
}
