import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useDevice } from '../../contexts/ServicesContext';
import { MAX_PASTED_TEXT_LENGTH } from '../../domain/ownRecipes/limits';

interface LineEntrySheetProps {
  title: string;
  label: string;
  placeholder: string;
  autoCapitalize: 'none' | 'sentences';
  /** Receives one typed line, or several pasted ones. */
  onAdd: (text: string) => void;
  onClose: () => void;
  /** Shows the line being typed and those already added. */
  renderEntries: (pendingText: string) => ReactNode;
}

/** Adds line after line without closing the keyboard. Closing the sheet adds the unfinished line. */
export function LineEntrySheet({
  title,
  onAdd,
  onClose,
  renderEntries,
  ...fieldProps
}: LineEntrySheetProps) {
  const { haptics } = useDevice();
  const [pendingText, setPendingText] = useState('');

  function addText(text: string) {
    setPendingText('');
    if (text.trim() === '') return;
    haptics.play('selection');
    onAdd(text);
  }

  function closeSheet() {
    addText(pendingText);
    onClose();
  }

  return (
    <Sheet title={title} onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
      {/* A single-line input would turn the line breaks of a pasted list into spaces. */}
      <TextField
        {...fieldProps}
        hint="Press return for the next one, or paste several."
        multiline
        autoFocus
        maxLength={MAX_PASTED_TEXT_LENGTH}
        submitBehavior="submit"
        enterKeyHint="next"
        value={pendingText}
        onChangeText={text => (text.includes('\n') ? addText(text) : setPendingText(text))}
        onSubmitEditing={() => addText(pendingText)}
      />
      {renderEntries(pendingText)}
    </Sheet>
  );
}
