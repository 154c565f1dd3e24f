import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useReviewSession } from '../../hooks/capture/useReviewSession';
import type { StackScreenProps } from '../../navigation/types';
import { CAPTURE_NOUNS } from '../capture/describeCapture';
import { ReceiptPhotoButton } from '../capture/ReceiptPhotoButton';
import { NoItemsFound } from './NoItemsFound';
import { ReviewFooter } from './ReviewFooter';
import { ReviewList } from './ReviewList';
import { UploadStatus } from './UploadStatus';

/** Follows one capture from its upload to the lines that the user checks and adds. */
export function ReviewScreen({ navigation, route }: StackScreenProps<'Review'>) {
  const { captureId } = route.params;
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const openInventory = () => navigation.popTo('Tabs', { screen: 'Inventory' });
  const { review, isAdding, addItems, discardReview } = useReviewSession(captureId, openInventory);

  if (!review) {
    return (
      <Screen>
        <TopBar />
        {review === undefined ? (
          <LoadingState />
        ) : (
          <EmptyState
            artwork="basket"
            title="Nothing left to check"
            message="These items were already added or discarded."
          />
        )}
      </Screen>
    );
  }

  const { capture, lines } = review;
  const isParsed = capture.status === 'review';
  const hasLines = isParsed && lines.length > 0;
  const enterManually = () => navigation.navigate('TypedList', { captureId });
  const startAgain = () =>
    discardReview(() =>
      navigation.replace(capture.kind === 'voice' ? 'VoiceLog' : 'ReceiptCapture'),
    );

  return (
    <Screen
      footer={hasLines && <ReviewFooter review={review} isAdding={isAdding} onAdd={addItems} />}
    >
      <TopBar
        actions={
          <>
            <IconButton icon={Trash} label="Discard" onPress={() => setIsDiscardDialogOpen(true)} />
            <ReceiptPhotoButton capture={capture} />
          </>
        }
      />
      {hasLines && <ReviewList review={review} />}
      {isParsed && !hasLines && (
        <NoItemsFound capture={capture} onRetry={startAgain} onEnterManually={enterManually} />
      )}
      {!isParsed && (
        <UploadStatus
          capture={capture}
          onStartAgain={startAgain}
          onEnterManually={enterManually}
          onLeave={openInventory}
        />
      )}
      {isDiscardDialogOpen && (
        <ConfirmDialog
          title={`Discard this ${capture.media ? CAPTURE_NOUNS[capture.kind] : 'review'}?`}
          message="Nothing from it will be added to your inventory."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={() => {
            setIsDiscardDialogOpen(false);
            discardReview(() => navigation.goBack());
          }}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
