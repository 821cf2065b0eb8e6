import type { Master } from '@/domain/masters/master';
import { createAnalysisRunner } from '@/services/analysis-runner/analysis-runner';
import { executeTask } from '@/services/analysis-runner/engine-tasks';
import type { PickedFile } from '@/services/file-picker';
import type { SharedFile } from '@/services/file-sharer';
import type { Reminder } from '@/services/reminder-scheduler';
import type { Services } from '@/services/services';

/** The real runner and engine, on the calling thread. */
export function createInProcessRunner() {
  const residentMasters = new Map();
  return createAnalysisRunner(async (task, { onProgress, signal }) =>
    executeTask(residentMasters, task, {
      reportProgress: onProgress,
      isCancelled: () => signal.aborted,
    }),
  );
}

/** Tests arrange and inspect the fakes through `device`. */
export function createFakeServices() {
  const device = {
    serverMasters: [] as Master[],
    isOffline: false,
    allowsNotifications: true,
    clipboardText: '',
    pickedFile: null as PickedFile | null,
    sharedFiles: [] as SharedFile[],
    reminder: null as Reminder | null,
    hapticCount: 0,
    storedItems: new Map<string, string>(),
  };

  const services: Services = {
    analysisRunner: createInProcessRunner(),
    clipboard: {
      readText: async () => device.clipboardText,
      writeText: async (text) => (device.clipboardText = text),
    },
    filePicker: { pickFile: async () => device.pickedFile },
    fileSharer: { shareFile: async (file) => void device.sharedFiles.push(file) },
    haptics: { signalSuccess: () => void device.hapticCount++ },
    keyValueStorage: {
      getItem: async (key) => device.storedItems.get(key) ?? null,
      setItem: async (key, value) => void device.storedItems.set(key, value),
      removeItem: async (key) => void device.storedItems.delete(key),
    },
    libraryClient: {
      address: 'https://library.test',
      fetchMasters: async (since) => device.serverMasters.filter(({ version }) => version > since),
    },
    networkMonitor: { isOffline: async () => device.isOffline },
    reminderScheduler: {
      hasPermission: async () => device.allowsNotifications,
      requestPermission: async () => device.allowsNotifications,
      openSystemSettings: jest.fn(async () => {}),
      setDailyReminder: async (reminder) => void (device.reminder = reminder),
    },
    reportPrinter: { printToPdf: async (html) => new TextEncoder().encode(html) },
  };

  return { device, services };
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
