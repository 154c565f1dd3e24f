import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { ActionCard } from '../../components/ActionCard';
import { useSession } from '../../hooks/useSession';
import { useStackNavigation } from '../../navigation/stack';

/** The three ways to add food. `onChoose` is called before the chosen screen opens. */
export function AddMethods({ onChoose }: { onChoose?: () => void }) {
  const navigation = useStackNavigation();
  const isSignedIn = useSession().status === 'signed_in';

  function openCapture(screenName: 'ReceiptCapture' | 'VoiceLog') {
    onChoose?.();
    if (isSignedIn) navigation.navigate(screenName);
    else navigation.navigate('SignIn', { next: screenName });
  }

  return (
    <>
      <ActionCard
        isPrimary
        icon={ScanLine}
        title="Scan receipt"
        description="A whole shop in one photo"
        onPress={() => openCapture('ReceiptCapture')}
      />
      <ActionCard
        icon={Mic}
        title="Voice add"
        description="Say it as you unpack"
        onPress={() => openCapture('VoiceLog')}
      />
      <ActionCard
        icon={Pencil}
        title="Add manually"
        description="One item, or a typed list"
        onPress={() => {
          onChoose?.();
          navigation.navigate('ItemEditor');
        }}
      />
    </>
  );
}
