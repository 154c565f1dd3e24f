import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../contexts/ServicesContext';
import type { ArtworkName } from '../../shared/artwork';
import { CARD_SHADOW } from '../../theme/shadows';
import { Artwork } from '../Artwork';
import { CheckMark } from '../Checkbox';
import { Icon } from '../Icon';
import { Text } from '../Text';

const TILE_WIDTH = 88;

interface ChoiceProps {
  title: string;
  artwork: ArtworkName;
  isSelected: boolean;
  onPress: () => void;
}

interface ChoiceCardProps extends ChoiceProps {
  description: string;
  role?: 'checkbox' | 'radio';
}

function ChoiceFrame({
  title,
  description,
  role = 'checkbox',
  isSelected,
  onPress,
  className,
  children,
}: ChoiceProps & Partial<ChoiceCardProps> & { className: string; children: ReactNode }) {
  const { haptics } = useDevice();
  return (
    <Pressable
      role={role}
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={CARD_SHADOW}
      className={clsx(
        'items-center rounded-card border-2 active:opacity-70',
        isSelected ? 'border-primary bg-primary-subtle' : 'border-surface bg-surface',
        className,
      )}
    >
      {children}
    </Pressable>
  );
}

/** A selectable card as wide as the screen. */
export function ChoiceCard(props: ChoiceCardProps) {
  const { title, description, artwork, role, isSelected } = props;
  return (
    <ChoiceFrame {...props} className="min-h-[70px] flex-row gap-3.5 px-3.5 py-2.5">
      <Artwork name={artwork} size={38} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      {role === 'radio' ? (
        <View
          className={clsx(
            'size-[26px] rounded-full',
            isSelected ? 'border-[8px] border-primary' : 'border-2 border-text-muted',
          )}
        />
      ) : (
        <CheckMark isChecked={isSelected} />
      )}
    </ChoiceFrame>
  );
}

/** Small selectable cards in rows of three, or of two where the screen is narrow for its text. */
export function ChoiceGrid({ choices }: { choices: ChoiceProps[] }) {
  const { width, fontScale } = useWindowDimensions();
  const hasThreeColumns = width >= 4 * TILE_WIDTH * fontScale;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {choices.map(choice => (
        <View key={choice.title} className={clsx('p-1', hasThreeColumns ? 'w-1/3' : 'w-1/2')}>
          <ChoiceFrame {...choice} className="grow justify-center gap-1 px-1 py-2.5">
            <Artwork name={choice.artwork} size={34} />
            <Text variant="caption" font="semibold" className="max-w-full text-center">
              {choice.title}
            </Text>
            {choice.isSelected && (
              <View className="absolute right-1.5 top-1.5 size-5 items-center justify-center rounded-full bg-primary">
                <Icon icon={Check} color="onPrimary" size={13} />
              </View>
            )}
          </ChoiceFrame>
        </View>
      ))}
    </View>
  );
}
