import { Table } from './table';

/** A row's id is the id of its recipe. */
export const favouritesTable = new Table<{ id: string }>('favourites', { id: 'plain' });
