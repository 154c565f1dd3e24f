import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, View } from 'react-native';
import { Artwork } from '../Artwork';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useIsLargeText } from '../useIsLargeText';
import { ChoiceCard, type IllustratedChoice } from './ChoiceCard';
import { ChoiceFrame } from './ChoiceFrame';

/** The narrowest window in which three of the longest titles fit side by side at normal size. */
const THREE_COLUMN_WIDTH = 352;

/** Selectable tiles in as many columns as their titles fit: three, two or one. */
export function ChoiceGrid({ choices }: { choices: IllustratedChoice[] }) {
  const { width, fontScale } = useWindowDimensions();
  const hasThreeColumns = width >= THREE_COLUMN_WIDTH * fontScale;

  if (useIsLargeText()) {
    return (
      <View className="gap-2">
        {choices.map(choice => (
          <ChoiceCard key={choice.title} {...choice} />
        ))}
      </View>
    );
  }
  return (
    <View className="-m-1 flex-row flex-wrap">
      {choices.map(({ artwork, ...choice }) => (
        <View key={choice.title} className={clsx('p-1', hasThreeColumns ? 'w-1/3' : 'w-1/2')}>
          <ChoiceFrame {...choice} className="grow justify-center gap-1 px-1 py-2.5">
            <Artwork name={artwork} size={34} />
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
