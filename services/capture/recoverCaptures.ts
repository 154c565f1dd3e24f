import { capturesTable } from '../../database/captures';
import type { AppServices } from '../appServices';

/** Cleans up after the previous run: requeues interrupted uploads, and deletes what is unused. */
export async function recoverCaptures({
  database,
  device: { mediaFiles },
}: Pick<AppServices, 'database' | 'device'>): Promise<void> {
  // Listed before the rows are read, so that a file stored meanwhile is not taken for an orphan.
  const fileNames = await mediaFiles.listFileNames();
  const captures = await capturesTable.getAll(database);
  const usedFileNames = new Set(captures.map(capture => capture.media?.fileName));
  for (const fileName of fileNames) {
    if (!usedFileNames.has(fileName)) await mediaFiles.delete(fileName);
  }

  await database.transact(async transaction => {
    const interruptedCaptures = await capturesTable.getAllBy(transaction, 'status', 'parsing');
    const doneCaptures = await capturesTable.getAllBy(transaction, 'status', 'done');
    capturesTable.update(
      transaction,
      interruptedCaptures.map(capture => ({ ...capture, status: 'queued' })),
    );
    capturesTable.delete(
      transaction,
      doneCaptures.map(capture => capture.id),
    );
  });
}
