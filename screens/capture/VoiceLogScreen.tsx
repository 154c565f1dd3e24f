import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useRequiredPermission } from '../../hooks/capture/useRequiredPermission';
import type { StackScreenProps } from '../../navigation/types';
import { VoiceRecorder } from './VoiceRecorder';

export function VoiceLogScreen({ navigation }: StackScreenProps<'VoiceLog'>) {
  const permission = useRequiredPermission('microphone');
  return (
    <Screen>
      <TopBar dismissal="close" />
      {permission.status === undefined && <LoadingState label="Opening the microphone" />}
      {permission.status === 'granted' && (
        <VoiceRecorder onQueued={captureId => navigation.replace('Review', { captureId })} />
      )}
      {permission.status === 'denied' && (
        <ScreenScrollView>
          <EmptyState
            artwork="studio-microphone"
            title="Microphone access is off"
            message="Allow the microphone in your phone’s settings to add food by voice. It only listens while you record."
          >
            <Button label="Open settings" icon={Settings} onPress={permission.openSettings} />
            <Button
              label="Type or paste a list"
              icon={ClipboardList}
              variant="secondary"
              onPress={() => navigation.replace('TypedList')}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
