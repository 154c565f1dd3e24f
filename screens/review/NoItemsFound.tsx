import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Capture } from '../../domain/capture/capture';
import { getNoItemsTitle } from '../capture/describeCapture';
import { TranscriptCard } from './TranscriptCard';

const RECEIPT_TIPS = [
  'Lay the receipt flat, in good light',
  'Fill the frame, with names and prices in view',
  'Scan a very long one in two halves',
];
const VOICE_TIPS = [
  'Hold the phone close, away from noise',
  'Say the amount, then the food',
  'Speak English, at an easy pace',
];

interface NoItemsFoundProps {
  capture: Capture;
  onRetry: () => void;
  onEnterManually: () => void;
}

export function NoItemsFound({ capture, onRetry, onEnterManually }: NoItemsFoundProps) {
  const isVoice = capture.kind === 'voice';
  return (
    <ScreenScrollView>
      <EmptyState
        artwork={isVoice ? 'studio-microphone' : 'magnifying-glass-tilted-left'}
        title={getNoItemsTitle(capture)}
        message={isVoice ? 'These tips usually help.' : 'We saw no shopping in that photo.'}
      >
        <TranscriptCard capture={capture} />
        <Card className="mb-1 gap-2 p-4">
          {(isVoice ? VOICE_TIPS : RECEIPT_TIPS).map(tip => (
            <View key={tip} className="flex-row items-center gap-2.5">
              <Icon icon={Check} color="success" size={17} />
              <Text variant="caption" font="medium" className="flex-1">
                {tip}
              </Text>
            </View>
          ))}
        </Card>
        <Button label="Retry" onPress={onRetry} />
        <Button label="Enter manually" variant="secondary" onPress={onEnterManually} />
      </EmptyState>
    </ScreenScrollView>
  );
}
