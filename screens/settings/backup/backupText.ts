import { MAX_BACKUP_MEGABYTES, type UserData } from '../../../domain/backup/backup';
import type { RefusedFile } from '../../../domain/backup/pickedFile';

export const SECTION_LABELS: Record<keyof UserData, string> = {
  preferences: 'Preferences',
  display: 'Display settings',
  schedule: 'Cooking schedule',
  reminders: 'Reminders',
  items: 'Inventory',
  removals: 'Used or thrown away',
  ownRecipes: 'Your recipes',
  favourites: 'Favourites',
  cookEvents: 'Meals cooked',
  plannedMeals: 'Planned meals',
  shoppingEntries: 'Shopping list',
  lineCorrections: 'Receipt corrections',
};

export function describeRefusal(file: RefusedFile): string {
  switch (file.status) {
    case 'foreign':
      return 'That isn’t a Stillgood backup. Look for a file whose name starts with “stillgood-backup”.';
    case 'newer':
      return 'That backup is from a newer Stillgood. Update the app, then try again.';
    case 'too_large':
      return `That file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large to be a backup.`;
    case 'unreadable':
      return 'That file couldn’t be read as text. Choose the backup as Stillgood saved it.';
    case 'damaged':
      return file.section === null
        ? 'That backup is damaged or cut short. Try another copy.'
        : `That backup is damaged under “${SECTION_LABELS[file.section]}”. Try another copy.`;
  }
}
