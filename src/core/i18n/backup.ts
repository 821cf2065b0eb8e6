import type { BackupErrorCode } from '@/domain/backup/backup-error';
import type { Conflict } from '@/domain/backup/restore-plan';

import { formatCount, formatDate, formatInteger, formatPercentage } from './format';

export const backupStrings = {
  backUp: 'Back up',
  backUpDetail: 'Save all your records in one file',
  backUpProgress: (fraction: number): string =>
    `Preparing the file: ${formatPercentage(100 * fraction)}`,
  backUpFailed: 'The backup could not be made. Check free storage and try again.',
  restore: 'Restore',
  restoreDetail: 'Add the records of a backup file',
};

export const restoreStrings = {
  title: 'Restore',
  introduction: {
    title: 'Restore from a backup',
    message:
      'Choose a .latewood file. You will see what it adds or replaces before anything changes.',
  },
  chooseFile: 'Choose backup file',
  chooseAnotherFile: 'Choose another file',
  checking: 'Checking the backup',
  restoring: 'Restoring your records',
  refusedTitle: 'This file cannot be restored',
  refusals: {
    notBackup: 'It is not a Latewood backup. Choose a .latewood file that was made with Back up.',
    tooLarge: 'It is larger than the 256 MB that Latewood can restore.',
    newerVersion: 'It was made by a newer version of Latewood. Update the app, then try again.',
    damaged: 'It is damaged or incomplete. Copy it to this device again, or choose another backup.',
    inconsistent: 'Its records contradict each other. Choose another backup.',
  } satisfies Record<BackupErrorCode, string>,
  readFailed: 'The file could not be checked. Nothing was changed.',
  restoreFailed: 'The restore failed, and nothing was changed. Check free storage and try again.',
  backupDate: (timestamp: string): string => `Backup of ${formatDate(timestamp)}`,
  additions: 'Will be added',
  noAdditions: 'This device already has every record of the backup.',
  additionLabels: {
    project: 'Projects',
    sample: 'Samples',
    run: 'Analyses',
    siteDating: 'Site datings',
    ownMaster: 'Own masters',
    favorite: 'Favorites',
  },
  settings: { title: 'Restore settings', detail: 'Replaces the settings on this device' },
  conflicts: {
    title: (count: number): string =>
      `${formatCount(count, 'record differs', 'records differ')} from the backup`,
    choice: 'Version to keep',
    sides: { device: 'This device’s', backup: 'The backup’s' },
    note: 'The analyses of both versions are kept.',
    types: {
      project: 'Project',
      sample: 'Sample',
      siteDating: 'Site dating',
      ownMaster: 'Own master',
    } satisfies Record<Conflict['type'], string>,
    newerSides: { device: 'newer on this device', backup: 'newer in the backup' },
    locked: 'finalized here',
    kept: 'Kept',
    replaced: 'Replaced',
  },
  renamings: {
    title: (count: number): string =>
      `${formatCount(count, 'sample ID is', 'sample IDs are')} taken`,
    note: 'Another sample in the project has the same ID. Both are kept.',
    row: (oldLabel: string, newLabel: string): string => `${oldLabel} becomes ${newLabel}`,
  },
  showMore: (count: number): string => `Show more (${formatInteger(count)} left)`,
  noDeletions: 'Records that are only on this device are kept.',
  confirm: 'Restore',
  confirmReplacing: (count: number): string =>
    `Restore and replace ${formatCount(count, 'record')}`,
  restoredTitle: 'Backup restored',
  outcomes: {
    complete: 'Its records are now on this device.',
    reminderDenied:
      'Its records are now on this device. The session reminder is off, because the notification permission is turned off.',
    preferencesFailed:
      'Its records are now on this device, but its favorites or settings could not be saved. Check free storage and restore it again to add them.',
  },
};
