import Pencil from 'lucide-react-native/icons/pencil';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Capture } from '../../domain/capture/capture';
import { useStackNavigation } from '../../navigation/stack';

/** The words that the lines were read from, which open for editing. Renders nothing without any. */
export function TranscriptCard({ capture: { id, kind, transcript } }: { capture: Capture }) {
  const navigation = useStackNavigation();
  if (!transcript) return null;
  const isVoice = kind === 'voice';
  return (
    <Pressable
      role="button"
      accessibilityHint="Edits the words and reads them again"
      onPress={() => navigation.navigate('TypedList', { captureId: id })}
      className="flex-row items-center gap-3 rounded-tile bg-surface-muted px-3.5 py-3 active:opacity-70"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="badge" color="textMuted">
          {isVoice ? 'What we heard' : 'Your list'}
        </Text>
        <Text numberOfLines={isVoice ? 4 : 2}>
          {isVoice ? `“${transcript}”` : transcript.replace(/\s*\n\s*/g, ' · ')}
        </Text>
      </View>
      <Icon icon={Pencil} color="primary" size={18} />
    </Pressable>
  );
}
