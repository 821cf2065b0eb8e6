import { useState } from 'react';

import { useAction } from '@/components/useAction';
import { useProgress } from '@/components/useProgress';
import { restoreStrings as strings } from '@/core/i18n/backup';
import { BackupError, type BackupErrorCode } from '@/domain/backup/backup-error';
import { useAppState } from '@/stores/app-context';

import {
  previewRestore,
  restoreBackup,
  type RestoreChoices,
  type RestoreOutcome,
  type RestorePreview,
} from './restore-backup';

type RestoreStep =
  | { name: 'choosing' | 'checking' | 'restoring' }
  | { name: 'refused'; code: BackupErrorCode }
  | { name: 'previewing'; preview: RestorePreview; choices: RestoreChoices }
  | { name: 'restored'; outcome: RestoreOutcome };

type Restore = {
  step: RestoreStep;
  /** The progress of checking or restoring. */
  fraction: number;
  chooseFile: () => void;
  changeChoices: (choices: RestoreChoices) => void;
  confirmRestore: () => void;
};

/** No record on the device is replaced unless the user asks for it. */
const DEFAULT_CHOICES: RestoreChoices = { replacesConflicts: false, restoresSettings: true };

export function useRestore(): Restore {
  const appState = useAppState();
  const [step, setStep] = useState<RestoreStep>({ name: 'choosing' });
  const [fraction, reportProgress] = useProgress();

  /** After a failure the previous step returns, and useAction reports the error. */
  async function runStep(
    name: 'checking' | 'restoring',
    work: () => Promise<RestoreStep>,
  ): Promise<void> {
    reportProgress(0);
    setStep({ name });
    try {
      setStep(await work());
    } catch (error) {
      if (error instanceof BackupError) return setStep({ name: 'refused', code: error.code });
      setStep(step);
      throw error;
    }
  }

  const fileChoice = useAction(async () => {
    const file = await appState.services.filePicker.pickFile();
    if (!file) return;
    await runStep('checking', async () => ({
      name: 'previewing',
      preview: await previewRestore(appState, file, reportProgress),
      choices: DEFAULT_CHOICES,
    }));
  }, strings.readFailed);

  const confirmation = useAction(async () => {
    if (step.name !== 'previewing') return;
    await runStep('restoring', async () => ({
      name: 'restored',
      outcome: await restoreBackup(appState, step.preview.backup, step.choices, reportProgress),
    }));
  }, strings.restoreFailed);

  return {
    step,
    fraction,
    chooseFile: fileChoice.run,
    changeChoices: (choices) => step.name === 'previewing' && setStep({ ...step, choices }),
    confirmRestore: confirmation.run,
  };
}
