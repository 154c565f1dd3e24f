import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { CardSegment } from '../../components/Card';
import { CheckMark } from '../../components/Checkbox';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useFormatter } from '../../contexts/FormatterContext';
import type { ShoppingEntry } from '../../domain/shopping/shoppingEntry';
import { capitalize } from '../../shared/capitalize';
import { getFoodArtwork } from '../../utils/foodArtwork';
import { describeSources, formatEntryAmount } from './wording';

interface ShoppingRowProps {
  entry: ShoppingEntry;
  /** True when the food breaks the household's diet or allergies. */
  isRestricted: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (entryId: string) => void;
  onRemove: (entryIds: string[]) => void;
}

export const ShoppingRow = memo(function ShoppingRow({
  entry,
  isRestricted,
  isFirst,
  isLast,
  onToggle,
  onRemove,
}: ShoppingRowProps) {
  const isLargeText = useIsLargeText();
  const name = capitalize(entry.name);
  const amountText = formatEntryAmount(entry, useFormatter());
  const note = entry.status === 'stocked' ? 'In your inventory' : describeSources(entry);
  const warning = isRestricted ? 'Against your diet or allergies' : undefined;
  const isBought = entry.status !== 'needed';

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View className="flex-row items-center">
        <Pressable
          role="checkbox"
          aria-checked={isBought}
          aria-label={[name, amountText, note, warning].filter(Boolean).join(', ')}
          onPress={() => onToggle(entry.id)}
          className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 active:opacity-60"
        >
          <CheckMark isChecked={isBought} />
          {!isLargeText && <Artwork name={getFoodArtwork(entry.name)} size={28} />}
          <View className="flex-1 gap-0.5">
            <Text
              variant="label"
              color={isBought ? 'textMuted' : 'text'}
              className={isBought ? 'line-through' : undefined}
            >
              {name}
            </Text>
            {(amountText !== '' || note !== undefined) && (
              <Text variant="caption" color="textMuted">
                <Text variant="caption" font="semibold" color={isBought ? 'textMuted' : 'text'}>
                  {amountText}
                </Text>
                {amountText !== '' && note !== undefined && ' · '}
                {note}
              </Text>
            )}
            {warning !== undefined && (
              <View className="items-start">
                <Badge label={warning} tone="danger" />
              </View>
            )}
          </View>
        </Pressable>
        <IconButton
          icon={X}
          label={`Remove ${name}`}
          variant="plain"
          color="textMuted"
          onPress={() => onRemove([entry.id])}
        />
      </View>
    </CardSegment>
  );
});
