import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ArtworkName } from '../shared/artwork';
import { Artwork } from './Artwork';
import { Text } from './Text';

const ACCENT_LAYOUTS = [
  { className: 'left-0 top-[18%]', rotation: -14 },
  { className: 'right-0 top-[12%]', rotation: 14 },
  { className: 'bottom-[2%] left-[6%]', rotation: 8 },
  { className: 'bottom-[4%] right-[5%]', rotation: -8 },
];
const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  artwork: ArtworkName;
  /** Up to four small pictures around `artwork`. */
  accents?: ArtworkName[];
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

/** Says why there is nothing to show, or what went wrong, and offers the next action. */
export function EmptyState({ artwork, accents = [], title, message, children }: EmptyStateProps) {
  const diameter = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 96 : 156;
  return (
    <View className="grow justify-center py-3">
      <View className="items-center self-center" style={{ width: diameter * 1.8 }}>
        <View
          className="items-center justify-center rounded-full bg-surface-muted"
          style={{ width: diameter, height: diameter }}
        >
          <Artwork name={artwork} size={diameter * 0.64} />
        </View>
        {accents.map((name, index) => (
          <View key={name} className={`absolute ${ACCENT_LAYOUTS[index]?.className ?? ''}`}>
            <Artwork
              name={name}
              size={diameter * 0.29}
              rotation={ACCENT_LAYOUTS[index]?.rotation}
            />
          </View>
        ))}
      </View>
      <Text role="heading" variant="subtitle" className="mt-6 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="mt-1.5 px-3 text-center">
        {message}
      </Text>
      {children && <View className="mt-5 gap-2.5">{children}</View>}
    </View>
  );
}
