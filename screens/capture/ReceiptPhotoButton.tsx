import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, useState } from 'react';
import { Image, Keyboard, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Sheet } from '../../components/Sheet';
import type { Capture } from '../../domain/capture/capture';
import { useMediaUri } from '../../hooks/capture/useMediaUri';

const DEFAULT_ASPECT_RATIO = 3 / 4;

/** Opens the photo of a receipt. Renders nothing for any other capture. */
export function ReceiptPhotoButton({ capture: { kind, media } }: { capture: Capture }) {
  const [isOpen, setIsOpen] = useState(false);
  if (kind !== 'receipt' || !media) return null;
  return (
    <>
      <IconButton
        icon={ImageIcon}
        label="See the photo"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Sheet title="Your receipt" onClose={() => setIsOpen(false)}>
          <ReceiptPhoto fileName={media.fileName} />
        </Sheet>
      )}
    </>
  );
}

/** Fills the sheet's width, so that a long receipt scrolls rather than shrinks. */
function ReceiptPhoto({ fileName }: { fileName: string }) {
  const uri = useMediaUri(fileName);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setHasFailed(true),
    );
  }, [uri]);

  if (uri === undefined) return <LoadingState label="Loading the photo" />;
  if (uri === null || hasFailed)
    return <Banner tone="warning" message="This photo can’t be shown any more." />;
  return (
    <View className="overflow-hidden rounded-tile bg-surface-muted">
      <Image
        accessible
        aria-label="Photo of the receipt"
        source={{ uri }}
        resizeMode="contain"
        style={{ width: '100%', aspectRatio }}
      />
    </View>
  );
}
