export type BackupErrorCode =
  'notBackup' | 'tooLarge' | 'newerVersion' | 'damaged' | 'inconsistent';

/** A file that cannot be restored. It is thrown before anything is written. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    detail: string,
  ) {
    super(`${code}: ${detail}`);
    this.name = 'BackupError';
  }
}
