import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ArtworkName } from '../shared/artwork';
import { Artwork } from './Artwork';
import { Text } from './Text';
import { useIsShortWindow } from './useWindowSize';

const ACCENT_LAYOUTS = [
  { className: 'left-0 top-[18%]', rotation: -14 },
  { className: 'right-0 top-[12%]', rotation: 14 },
  { className: 'bottom-[2%] left-[6%]', rotation: 8 },
  { className: 'bottom-[4%] right-[5%]', rotation: -8 },
];

interface EmptyStateProps {
  artwork: ArtworkName;
  /** Up to four small pictures around `artwork`. */
  accents?: ArtworkName[];
  title: string;
  message: string;
  /** On a short phone, shrinks the pictures to one row so that every action is in view. */
  isDense?: boolean;
  /** The next actions. */
  children?: ReactNode;
}

/** Says why there is nothing to show, or what went wrong, and offers the next action. */
export function EmptyState({
  artwork,
  accents = [],
  title,
  message,
  isDense = false,
  children,
}: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="grow justify-center py-3">
      {isDense && isShortWindow ? (
        <ArtworkRow names={[...accents.slice(0, 2), artwork, ...accents.slice(2)]} />
      ) : (
        <Illustration artwork={artwork} accents={accents} diameter={isShortWindow ? 96 : 156} />
      )}
      <Text role="heading" variant="subtitle" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="mt-1.5 w-full max-w-[310px] self-center px-2 text-center">
        {message}
      </Text>
      {children && <View className="mt-5 gap-2.5">{children}</View>}
    </View>
  );
}

function ArtworkRow({ names }: { names: ArtworkName[] }) {
  return (
    <View className="mb-2 flex-row justify-center gap-3">
      {names.map(name => (
        <Artwork key={name} name={name} size={34} />
      ))}
    </View>
  );
}

interface IllustrationProps {
  artwork: ArtworkName;
  accents: ArtworkName[];
  diameter: number;
}

function Illustration({ artwork, accents, diameter }: IllustrationProps) {
  return (
    <View className="mb-6 items-center self-center" style={{ width: diameter * 1.8 }}>
      <View
        className="items-center justify-center rounded-full bg-surface-muted"
        style={{ width: diameter, height: diameter }}
      >
        <Artwork name={artwork} size={diameter * 0.64} />
      </View>
      {accents.map((name, index) => (
        <View key={name} className={`absolute ${ACCENT_LAYOUTS[index]?.className ?? ''}`}>
          <Artwork name={name} size={diameter * 0.29} rotation={ACCENT_LAYOUTS[index]?.rotation} />
        </View>
      ))}
    </View>
  );
}
