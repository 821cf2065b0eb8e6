import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { openExpoConnection } from '@/db/expo-connection';
import { deviceClipboard } from '@/services/clipboard';
import { createHttpLibraryClient } from '@/services/library-client/library-client';
import { getLibraryUrl } from '@/services/library-client/library-url';
import { createApp } from '@/shell/create-app';

import { addBlobCopying } from './preview/blob-safe-connection';
import {
  browserFilePicker,
  browserFileSharer,
  browserNetworkMonitor,
  browserReminderScheduler,
  browserReportPrinter,
} from './preview/browser-services';
import { addFaultSwitch } from './preview/faulty-connection';
import { createWebWorkerRunner } from './preview/web-worker-runner';

registerRootComponent(
  createApp({
    openConnection: async () => addFaultSwitch(addBlobCopying(await openExpoConnection())),
    services: {
      analysisRunner: createWebWorkerRunner(),
      clipboard: deviceClipboard,
      filePicker: browserFilePicker,
      fileSharer: browserFileSharer,
      haptics: { signalSuccess: () => {} },
      keyValueStorage: AsyncStorage,
      libraryClient: createHttpLibraryClient(getLibraryUrl()),
      networkMonitor: browserNetworkMonitor,
      reminderScheduler: browserReminderScheduler,
      reportPrinter: browserReportPrinter,
    },
  }),
);
