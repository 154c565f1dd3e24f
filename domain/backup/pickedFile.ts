import type { Backup, UserData } from './backup';
import type { BackupParseResult } from './parseBackup';

export interface RestoreCandidate {
  status: 'valid';
  backup: Backup;
  /** What a restore would replace. */
  currentData: UserData;
}

export type RefusedFile =
  Exclude<BackupParseResult, { status: 'valid' }> | { status: 'too_large' | 'unreadable' };
