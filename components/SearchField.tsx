import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { CARD_SHADOW } from '../theme/shadows';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChangeText, autoFocus }: SearchFieldProps) {
  return (
    <View
      style={CARD_SHADOW}
      className="min-h-12 flex-row items-center gap-2.5 rounded-2xl bg-surface pl-3.5 pr-1"
    >
      <Icon icon={Search} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.5}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          color="textMuted"
          onPress={() => {
            onChangeText('');
          }}
        />
      )}
    </View>
  );
}
