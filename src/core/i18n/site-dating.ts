import { getCommonName } from '@/domain/masters/species';
import type { Region } from '@/domain/region';
import type { DateConflict, SiteGroup } from '@/domain/site-dating/types';
import type { OutdatedReason } from '@/domain/site-review/outdated-reason';
import { formatYear } from '@/domain/years';

import { commonStrings } from './common';
import { formatCount, formatStatistic } from './format';

/** "Oak" for "Quercus"; an unknown species stays as it was entered. */
export function formatGenus(genus: string): string {
  const name = getCommonName(genus) ?? genus;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** One decimal, to fit a matrix cell; truncated, so that 3.49 does not read as reaching 3.5. */
export function formatMatrixT(t: number | null): string {
  return t === null ? '–' : (Math.trunc(10 * t) / 10).toFixed(1).replace('-', '−');
}

export const siteDatingStrings = {
  title: 'Site dating',
  start: 'Date all samples',
  startAgain: 'Date all samples again',
  failed: 'The samples could not be dated, and nothing was changed. Try again.',
  intro: {
    title: 'Date the whole site',
    message:
      'Samples that match each other are averaged into a chronology, which dates far more often than one timber alone. Nothing changes until you accept.',
  },
  running: 'Dating the samples',
  tooFewSamples: {
    title: 'At least two samples are needed',
    message:
      'Site dating compares samples with each other. Cross-date a single one from its own page.',
    action: 'Import series',
  },
  search: (sampleCount: number, masterCount: number, region: Region): string =>
    `${formatCount(sampleCount, 'sample')} · ${formatCount(masterCount, 'master')} in ${commonStrings.regions[region]}`,
  noMasters:
    'The project’s region has no master of this genus, so these samples are only compared with each other. Check their species, or add a master of your own.',
  outdated: {
    title: 'This result is outdated',
    samplesChanged: 'A sample was edited, redated or deleted since.',
    mastersChanged: 'A master that it rests on has changed since.',
    projectChanged: 'The project’s region or coordinates have changed since.',
  } satisfies Record<OutdatedReason | 'title', string>,
  samplesAdded: (count: number): string =>
    `This result lacks ${formatCount(count, 'sample')} that you added since.`,
  views: { label: 'View', groups: 'Bar diagram', tValues: 't-values' },

  group: {
    name: (number: number): string => `Group ${number}`,
    size: (timberCount: number, yearCount: number): string =>
      `${formatCount(timberCount, 'timber')} over ${formatCount(yearCount, 'year')}`,
    evidence: 'Best matches',
    bestMatch: (masterName: string, t: number): string =>
      `t ${formatStatistic(t)} on ${masterName}`,
    bases: {
      library: 'The last year of the timbers’ mean, dated against the masters.',
      anchors:
        'Dated by its timbers that already have a date, and no more reliable than that date.',
      floating:
        'Floating: the timbers match each other, but their mean has no reliable date. Their relative positions are kept.',
    } satisfies Record<SiteGroup['basis'], string>,
    anchors: (labels: string[]): string => `Already dated: ${labels.join(', ')}.`,
    matchesAt: (endYear: number): string =>
      `The mean of the timbers on each master, ending in ${formatYear(endYear)}.`,
    conflictTitle: (count: number): string =>
      count === 1 ? 'A date conflicts with this group' : `${count} dates conflict with this group`,
    conflict: (label: string, { acceptedEndYear, proposedEndYear }: DateConflict): string =>
      `${label} is dated to ${formatYear(acceptedEndYear)} but fits the group at ${formatYear(proposedEndYear)}.`,
    conflictAdvice:
      'Accepted dates are kept. Check the rings, or remove the timber from the group.',
    saveAsMaster: 'Save as my master',
    savedAsMaster: 'Saved as my master',
  },
  ungrouped: {
    title: 'Not in a group',
    message: 'Each of these was searched on its own.',
  },
  sample: {
    include: (label: string): string => `Accept the date of ${label}`,
    years: (startYear: number, endYear: number): string => `years ${startYear}–${endYear}`,
    conflict: ({ acceptedEndYear, proposedEndYear }: DateConflict): string =>
      `Accepted ${formatYear(acceptedEndYear)}, but fits at ${formatYear(proposedEndYear)}`,
    removed: 'Removed by you',
    noMaster: 'No master overlaps it by 30 years, so its date cannot be accepted',
    weakFit: 'Weak fit with the group',
    ringError: 'A ring may be missing or false',
    fit: 'Against the mean of the other timbers',
    noFit: 'It overlaps the other timbers by less than 30 years.',
    remove: 'Remove from group',
    restore: 'Put back',
    open: 'Open sample',
  },
  statistics: { t: 't-value', r: 'r', glk: 'Sign agreement', overlap: 'Overlap' },
  matrix: {
    explanation:
      'Baillie-Pilcher t between samples at their proposed positions. Green: 3.5 or more. Dash: under 30 shared years, or no common position.',
    genus: 'Genus',
    columns: (first: number, last: number, count: number): string =>
      `Columns ${first}–${last} of ${count}`,
    previousColumns: 'Previous columns',
    nextColumns: 'Next columns',
    deletedSample: 'Deleted',
    cell: (label: string, t: number): string => `t ${formatStatistic(t)} with ${label}`,
  },
  accept: {
    action: (count: number): string =>
      count === 0 ? 'Accept dates' : `Accept ${formatCount(count, 'date')}`,
    done: (count: number): string => `${formatCount(count, 'date')} accepted.`,
    confirmTitle: (count: number): string =>
      count === 1 ? 'Accept a possible date?' : `Accept ${count} possible dates?`,
    confirmMessage:
      'The evidence is not strong enough to rule out another year. Exports and the report will record this as your own judgement.',
    date: (label: string, endYear: number): string => `${label} ends in ${formatYear(endYear)}`,
    fellingDates: 'Felling dates',
    report: 'Report',
  },
  master: {
    title: 'Save as my master',
    message:
      'Other samples can then be dated against this chronology. Its own timbers are never scored against it.',
    name: 'Name',
    defaultName: (placeName: string, genus: string): string =>
      `${placeName} ${getCommonName(genus)?.toLowerCase() ?? genus}`,
    sourceText: (projectName: string, labels: string[], masterNames: string[]): string =>
      `Site chronology computed in Latewood from project “${projectName}”, samples ${labels.join(', ')}.` +
      (masterNames.length > 0 ? ` Best matches: ${masterNames.join('; ')}.` : ''),
    saved: 'Master saved to your library.',
  },
};
