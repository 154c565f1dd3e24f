import { memo } from 'react';
import { Image, View } from 'react-native';
import { ARTWORK_SOURCES } from '../assets/artwork/index.generated';
import type { ArtworkName } from '../shared/artwork';

interface ArtworkProps {
  name: ArtworkName;
  size: number;
  /** In degrees, clockwise. */
  rotation?: number;
}

export const Artwork = memo(function Artwork({ name, size, rotation = 0 }: ArtworkProps) {
  return (
    <Image
      aria-hidden
      alt=""
      source={ARTWORK_SOURCES[name]}
      fadeDuration={0}
      style={{ width: size, height: size, transform: [{ rotate: `${rotation}deg` }] }}
    />
  );
});

/** The picture at the start of a list row. */
export function ArtworkTile({ name }: { name: ArtworkName }) {
  return (
    <View className="size-[46px] items-center justify-center rounded-tile bg-surface-muted">
      <Artwork name={name} size={31} />
    </View>
  );
}
