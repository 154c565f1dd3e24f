import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { parseTypedEntries } from '../../domain/shopping/parsedLines';
import { useAddTypedEntries } from '../../hooks/shopping/useListActions';

interface AddEntryFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function AddEntryField({ text, onChangeText }: AddEntryFieldProps) {
  const today = useToday();
  const { decimalSeparator, region } = useFormatter().locale;
  const [error, setError] = useState<string>();
  const addEntries = useAddTypedEntries(() => onChangeText(''));

  function submitText() {
    const result = parseTypedEntries(text, { today, decimalSeparator, region });
    if ('error' in result) setError(result.error);
    else addEntries.run(result.lines);
  }

  return (
    <TextField
      label="Add to the list"
      placeholder="e.g. 6 eggs"
      className="mt-3"
      value={text}
      error={error}
      enterKeyHint="done"
      submitBehavior="submit"
      onChangeText={nextText => {
        setError(undefined);
        onChangeText(nextText);
      }}
      onSubmitEditing={submitText}
      trailing={
        <View className="-mr-3">
          <IconButton
            icon={Plus}
            label="Add"
            variant="plain"
            color="primary"
            onPress={submitText}
          />
        </View>
      }
    />
  );
}
