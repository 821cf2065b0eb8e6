import { Mutex } from 'async-mutex';
import { useEffect } from 'react';

import { reminderStrings } from '@/core/i18n/reminder';
import { countUnfinishedSamples } from '@/db/sample-repository';

import { useAppState } from './app-context';
import { useSettings } from './useSettings';

// Rescheduling is cancel followed by schedule; interleaved calls would leave two reminders.
const scheduleMutex = new Mutex();

/** A daily notification repeats fixed text, so it is rescheduled whenever the count changes. */
export function useReminderSchedule(): void {
  const { database, services } = useAppState();
  const { reminderOn, reminderTime } = useSettings();

  useEffect(() => {
    let scheduledCount: number | null = null;

    async function updateReminder(): Promise<void> {
      const count = reminderOn ? await countUnfinishedSamples(database) : 0;
      if (count === scheduledCount) return;
      await services.reminderScheduler.setDailyReminder(
        count === 0 ? null : { time: reminderTime, message: reminderStrings.message(count) },
      );
      scheduledCount = count;
    }

    // A failed update is repeated after the next commit.
    const queueUpdate = (): void => void scheduleMutex.runExclusive(updateReminder).catch(() => {});
    queueUpdate();
    return database.subscribe(queueUpdate);
  }, [database, services, reminderOn, reminderTime]);
}
