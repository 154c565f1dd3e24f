import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { DISHES } from '../../domain/ownRecipes/dishArtwork';
import type { ArtworkName } from '../../shared/artwork';

interface DishSheetProps {
  selectedArtwork: ArtworkName | null;
  onChoose: (artwork: ArtworkName) => void;
  onClose: () => void;
}

export function DishSheet({ selectedArtwork, onChoose, onClose }: DishSheetProps) {
  const widthClassName = useIsLargeText() ? 'w-1/2' : 'w-1/4';
  return (
    <Sheet title="Choose a picture" onClose={onClose}>
      <View role="radiogroup" aria-label="Picture" className="-mx-1 flex-row flex-wrap">
        {DISHES.map(({ artwork, label }) => (
          <Pressable
            key={artwork}
            role="radio"
            aria-checked={artwork === selectedArtwork}
            onPress={() => onChoose(artwork)}
            className={clsx('p-[3px] active:opacity-60', widthClassName)}
          >
            <View
              className={clsx(
                'items-center gap-1 rounded-tile border-2 py-2',
                artwork === selectedArtwork
                  ? 'border-primary bg-primary-subtle'
                  : 'border-surface bg-surface',
              )}
            >
              <Artwork name={artwork} size={42} />
              <Text variant="badge" font="semibold" numberOfLines={1}>
                {label}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
