import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/file-picker';
import type { FileSharer } from '@/services/file-sharer';
import type { NetworkMonitor } from '@/services/network-monitor';
import type { ReminderScheduler } from '@/services/reminder-scheduler';
import type { ReportPrinter } from '@/services/report-printer';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readBytes: () => file.bytes() } : null;
  },
};

/** Downloads the file. */
export const browserFileSharer: FileSharer = {
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = name;
    link.click();
  },
};

/** A page cannot print to a file, so the preview's "PDF" holds the report's HTML. */
export const browserReportPrinter: ReportPrinter = {
  printToPdf: async (html) => new TextEncoder().encode(html),
};

export const browserNetworkMonitor: NetworkMonitor = { isOffline: async () => !navigator.onLine };

/** Asks for the browser's permission, and logs the reminder in place of scheduling it. */
export const browserReminderScheduler: ReminderScheduler = {
  hasPermission: async () => Notification.permission === 'granted',
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  openSystemSettings: async () => console.info('openSystemSettings'),
  setDailyReminder: async (reminder) => console.info('setDailyReminder', reminder),
};
