import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { replaceEntry } from '../../domain/ownRecipes/replaceEntry';
import { splitSteps } from '../../domain/recipeImport';
import { EntryEditorSheet } from './EntryEditorSheet';

interface StepSheetProps {
  steps: readonly string[];
  index: number;
  /** Receives all the steps after the edit. */
  onChange: (steps: string[]) => void;
  onClose: () => void;
}

export function StepSheet({ steps, index, onChange, onClose }: StepSheetProps) {
  const [text, setText] = useState(steps[index] ?? '');
  const [targetIndex, setTargetIndex] = useState(index);

  return (
    <EntryEditorSheet
      title={`Step ${targetIndex + 1} of ${steps.length}`}
      removeLabel="Remove step"
      hasChanges={text !== steps[index] || targetIndex !== index}
      onDone={() => onChange(replaceEntry(steps, index, splitSteps(text), targetIndex))}
      onRemove={() => onChange(replaceEntry(steps, index, []))}
      onClose={onClose}
    >
      <TextField
        label="What to do"
        hint="A new line starts a new step."
        multiline
        style={{ height: 132 }}
        value={text}
        onChangeText={setText}
      />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="Earlier"
          accessibleName="Move earlier"
          icon={ArrowUp}
          variant="secondary"
          isCompact
          className="grow"
          isDisabled={targetIndex === 0}
          onPress={() => setTargetIndex(targetIndex - 1)}
        />
        <Button
          label="Later"
          accessibleName="Move later"
          icon={ArrowDown}
          variant="secondary"
          isCompact
          className="grow"
          isDisabled={targetIndex === steps.length - 1}
          onPress={() => setTargetIndex(targetIndex + 1)}
        />
      </View>
    </EntryEditorSheet>
  );
}
