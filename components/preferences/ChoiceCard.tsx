import clsx from 'clsx';
import { View } from 'react-native';
import type { ArtworkName } from '../../shared/artwork';
import { Artwork } from '../Artwork';
import { CheckMark } from '../Checkbox';
import { Text } from '../Text';
import { useIsLargeText } from '../useIsLargeText';
import { ChoiceFrame, type Choice } from './ChoiceFrame';

export interface IllustratedChoice extends Choice {
  artwork: ArtworkName;
}

/** A selectable card as wide as the screen. Large text takes the width of the picture. */
export function ChoiceCard({ artwork, ...choice }: IllustratedChoice) {
  const { title, description, role, isSelected } = choice;
  const isLargeText = useIsLargeText();
  return (
    <ChoiceFrame {...choice} className="min-h-[70px] flex-row gap-3.5 px-3.5 py-2.5">
      {!isLargeText && <Artwork name={artwork} size={38} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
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
