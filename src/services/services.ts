import type { StateStorage } from 'zustand/middleware';

import type { AnalysisRunner } from './analysis-runner/analysis-runner';
import type { Clipboard } from './clipboard';
import type { FilePicker } from './file-picker';
import type { FileSharer } from './file-sharer';
import type { Haptics } from './haptics';
import type { LibraryClient } from './library-client/library-client';
import type { NetworkMonitor } from './network-monitor';
import type { ReminderScheduler } from './reminder-scheduler';
import type { ReportPrinter } from './report-printer';

/** Every device and network API that the app uses. An entry point passes them to createApp. */
export type Services = {
  analysisRunner: AnalysisRunner;
  clipboard: Clipboard;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  haptics: Haptics;
  keyValueStorage: StateStorage<Promise<void>>;
  libraryClient: LibraryClient;
  networkMonitor: NetworkMonitor;
  reminderScheduler: ReminderScheduler;
  reportPrinter: ReportPrinter;
};
