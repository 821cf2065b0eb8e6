import { useRef, useState } from 'react';

import { describeError, errorStrings } from '@/core/i18n/errors';

import { useToast } from './feedback/ToastProvider';

type Action<Arguments extends unknown[]> = {
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
};

/** Runs `perform` once at a time, so a double tap cannot save twice, and reports its failure. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage: string = errorStrings.saveFailed,
): Action<Arguments> {
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update has rendered.
  const isPendingRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await perform(...actionArguments);
    } catch (error) {
      showToast(describeError(error, failureMessage), 'error');
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
