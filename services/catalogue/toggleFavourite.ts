import { favouritesTable } from '../../database/favourites';
import type { AppServices } from '../appServices';

export function toggleFavourite(
  { database }: Pick<AppServices, 'database'>,
  recipeId: string,
): Promise<void> {
  return database.transact(async transaction => {
    if (await favouritesTable.find(transaction, recipeId)) {
      favouritesTable.delete(transaction, [recipeId]);
    } else {
      favouritesTable.insert(transaction, [{ id: recipeId }]);
    }
  });
}
