import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { reminderStrings } from '@/core/i18n/reminder';
import { openExpoConnection } from '@/db/expo-connection';
import { createWorkletRunner } from '@/services/analysis-runner/worklet-runner';
import { deviceClipboard } from '@/services/clipboard';
import { deviceFilePicker } from '@/services/file-picker';
import { deviceFileSharer } from '@/services/file-sharer';
import { deviceHaptics } from '@/services/haptics';
import { createHttpLibraryClient } from '@/services/library-client/library-client';
import { getLibraryUrl } from '@/services/library-client/library-url';
import { createDeviceNetworkMonitor } from '@/services/network-monitor';
import { createDeviceReminderScheduler } from '@/services/reminder-scheduler';
import { deviceReportPrinter } from '@/services/report-printer';
import { createApp } from '@/shell/create-app';

registerRootComponent(
  createApp({
    openConnection: openExpoConnection,
    services: {
      analysisRunner: createWorkletRunner(),
      clipboard: deviceClipboard,
      filePicker: deviceFilePicker,
      fileSharer: deviceFileSharer,
      haptics: deviceHaptics,
      keyValueStorage: AsyncStorage,
      libraryClient: createHttpLibraryClient(getLibraryUrl()),
      networkMonitor: createDeviceNetworkMonitor(),
      reminderScheduler: createDeviceReminderScheduler(reminderStrings.channelName),
      reportPrinter: deviceReportPrinter,
    },
  }),
);
