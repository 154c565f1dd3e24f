import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { PREFERENCE_TOPICS } from '../../../components/preferences/preferenceTopics';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../contexts/FormatterContext';
import type { RestoreCandidate } from '../../../domain/backup/pickedFile';
import { toCalendarDate } from '../../../shared/dates';
import { SECTION_LABELS } from './backupText';

const COUNTED_SECTIONS = [
  'items',
  'ownRecipes',
  'favourites',
  'plannedMeals',
  'shoppingEntries',
  'cookEvents',
  'removals',
  'lineCorrections',
] as const;

interface RestoreSheetProps {
  candidate: RestoreCandidate;
  isPending: boolean;
  hasFailed: boolean;
  onRestore: () => void;
  onClose: () => void;
}

/** Says what a restore will replace, and asks before it does. */
export function RestoreSheet({
  candidate: { backup, currentData },
  isPending,
  hasFailed,
  onRestore,
  onClose,
}: RestoreSheetProps) {
  const { formatDate, formatTime } = useFormatter();
  const createdAt = new Date(backup.createdAt);
  const sections = COUNTED_SECTIONS.filter(
    section => section === 'items' || currentData[section].length + backup.data[section].length > 0,
  );
  const { summarize } = PREFERENCE_TOPICS.allergies;
  const currentAllergies = summarize(currentData.preferences);
  const restoredAllergies = summarize(backup.data.preferences);

  return (
    <Sheet
      title="Restore this backup?"
      onClose={onClose}
      footer={
        <>
          {hasFailed && (
            <Banner
              tone="danger"
              message="Nothing was changed. Check your phone’s free space and try again."
            />
          )}
          <Button
            label="Replace my data"
            variant="danger"
            isLoading={isPending}
            onPress={onRestore}
          />
        </>
      }
    >
      <Text color="textMuted">
        Saved on {formatDate(toCalendarDate(createdAt))} at {formatTime(createdAt)}. It replaces
        your settings and everything below, and can’t be undone.
      </Text>
      {currentAllergies !== restoredAllergies && (
        <Banner
          tone="warning"
          message={`Allergies and dislikes will change from “${currentAllergies}” to “${restoredAllergies}”.`}
        />
      )}
      <CardList>
        {sections.map(section => (
          <View
            key={section}
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 py-2.5"
          >
            <Text font="semibold">{SECTION_LABELS[section]}</Text>
            <Text variant="caption" color="textMuted">
              {currentData[section].length} now,{' '}
              <Text variant="caption" font="bold">
                {backup.data[section].length} after
              </Text>
            </Text>
          </View>
        ))}
      </CardList>
    </Sheet>
  );
}
