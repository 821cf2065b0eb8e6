import type { Contrast } from '@/domain/settings';

import { formatCount, formatDate } from './format';

export const settingsStrings = {
  contrast: 'Chart contrast',
  contrasts: {
    standard: 'Standard',
    high: 'High',
    darkHigh: 'Dark-high',
  } satisfies Record<Contrast, string>,
  defaultRegion: 'Default region',
  favoritesFirst: { title: 'Favorites First', detail: 'List starred masters first' },
  reminder: { title: 'Session reminder', detail: 'Daily, while samples are unfinished' },
  reminderTime: 'Time of day',
  permissionDenied: 'Reminders need the notification permission, which is turned off.',
  openSystemSettings: 'Open device settings',
  systemSettingsFailed: 'The device settings could not be opened.',
  libraryMissing: 'Not downloaded yet',
  libraryChecking: 'Checking for new masters…',
  libraryProgress: (count: number): string => `Downloading: ${formatCount(count, 'master')} so far`,
  libraryStatus: (count: number, fetchedAt: string | null): string =>
    formatCount(count, 'master') + (fetchedAt ? ` · updated ${formatDate(fetchedAt)}` : ''),
  about: 'About Latewood',
  privacyNote: 'Your records stay on this device. Latewood collects no data and shares none.',
};

export const aboutStrings = {
  title: 'About',
  tagline: 'Dates wood by its tree rings, in the field.',
  version: (version: string): string => `Version ${version}`,
  privacy: {
    title: 'Privacy',
    paragraphs: [
      'Your projects, samples, analyses and own masters stay on this device. Latewood has no accounts, collects no data and shares nothing with third parties. It sends no analytics or crash reports.',
      'Its only request is the download of the master library, which carries nothing of your records. Exports and backups go only where you send them.',
      'On an iPhone, the device’s own iCloud or computer backup includes Latewood’s records.',
    ],
  },
  data: {
    title: 'Master library',
    paragraphs: [
      'Latewood computed the masters from ring-width measurements in the International Tree-Ring Data Bank (ITRDB), kept by the NOAA National Centers for Environmental Information.',
      'Those measurements are the work of the investigators who contributed them. The source of each master names its investigators and sites; please cite them when you publish a date.',
    ],
  },
  sapwood: {
    title: 'Sapwood models',
    introduction:
      'Felling dates of oak use these published sapwood counts, as fitted by the R package fellingdater.',
  },
  licences: {
    title: 'Fonts and icons',
    paragraphs: [
      'Source Serif 4: © 2014 The Source Serif 4 Project Authors. SIL Open Font License 1.1.',
      'IBM Plex Sans and IBM Plex Mono: © 2017 IBM Corp. SIL Open Font License 1.1.',
      'Lucide icons: © Lucide Icons and Contributors. ISC License.',
    ],
  },
};
