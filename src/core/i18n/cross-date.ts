import type { AcceptanceBlocker, MasterStatus } from '@/domain/analyses/acceptance';
import type { OverlayMode } from '@/domain/analyses/overlay';
import type { Candidate, SegmentCorrelation } from '@/domain/crossdating/types';
import { formatYear, formatYearSpan } from '@/domain/years';

import { commonStrings } from './common';
import { errorStrings } from './errors';
import { formatCount, formatInteger, formatPercentage, formatStatistic } from './format';

const SMALLEST_SHOWN_PROBABILITY = 0.0001;

const formatShift = (shift: number): string => (shift < 0 ? `−${-shift}` : `+${shift}`);

export const crossDateStrings = {
  title: 'Cross-date',
  subtitle: (sampleId: string, ringCount: number): string =>
    `${sampleId} · ${commonStrings.ringCount(ringCount)}`,
  changeMasters: 'Change masters',
  outdated: {
    title: 'Outdated analysis',
    ringsEdited: 'The rings were edited after this analysis, so its dates cannot be accepted.',
    masterChanged:
      'A master that supported this result has changed, so its dates cannot be accepted.',
    action: 'Cross-date again',
  },
  groupEstimate:
    'This estimate rests on the mean of the group, or on members that already had a date. The tables below are the timber’s own.',
  reliableMember: 'This timber fits a group that has a reliable date.',
  constantWidths: 'Every ring has the same width, so there is no pattern to match.',
  nextSteps: {
    addCoordinates: { title: 'Add coordinates', detail: 'Nearby masters count for more.' },
    measureMoreRings: { title: 'Measure more rings', detail: 'Longer series date more often.' },
    dateTogether: { title: 'Date the timbers together', detail: 'Their mean has less noise.' },
    changeMasters: { title: 'Search other masters', detail: 'Try another region or species.' },
  },
  masters: {
    label: 'Masters',
    showAll: (count: number): string => `Show all ${formatCount(count, 'master')}`,
    showDetails: 'Show citations',
    chanceWarning:
      'The best position on each master. A flag can arise by chance, so it is not a date.',
    noOverlap: 'No overlap',
    statuses: {
      current: null,
      changed: 'master changed',
      retired: commonStrings.masterRetired,
    } satisfies Record<MasterStatus, string | null>,
    listTitle: 'Masters searched',
    supporting: (endYear: number): string => `Supporting ${formatYear(endYear)}`,
    bestMatches: 'Closest matches',
    others: 'Other masters searched',
    distance: (distanceKm: number): string => `${formatInteger(Math.round(distanceKm))} km`,
    position: ({ endYear, t, overlap }: Candidate): string =>
      `${formatYear(endYear)} · t ${formatStatistic(t)} · ${overlap} years overlap`,
  },
  noOverlap: 'Sample does not overlap this master by 30 years.',
  noTables: 'This timber has no table of its own. Choose a master to compare it with.',
  overlay: {
    modeLabel: 'Curves',
    modes: { indices: 'Indices', widths: 'Raw widths' } satisfies Record<OverlayMode, string>,
    sample: { indices: 'Sample', widths: 'Sample, µm' } satisfies Record<OverlayMode, string>,
    master: { indices: 'Master', widths: 'Master, scaled' } satisfies Record<OverlayMode, string>,
    sameDirection: 'Same direction',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    visibleRange: 'Visible years',
    summary: (masterName: string, endYear: number, visibleSpan: string): string =>
      `Overlay of the sample, ending in ${formatYear(endYear)}, on ${masterName}. Showing ${visibleSpan}.`,
    clipped: 'A ring of zero width runs off the chart, and can inflate r and t at a wrong year.',
    shiftEarlier: 'Shift sample one year earlier',
    shiftLater: 'Shift sample one year later',
    endYear: (endYear: number): string => `Ends ${formatYear(endYear)}`,
    preview: 'Not selected',
    statistics: ({ t, r, glk, overlap }: Candidate): string =>
      `t ${formatStatistic(t)} · r ${formatStatistic(r)} · ${formatPercentage(glk)} · ${overlap} years`,
    unavailable:
      'The table is kept as it was computed. The master’s values of that time are not on this device, so there is no overlay.',
    savedValues: 'Drawn from the master’s values saved with the accepted date.',
  },
  segments: {
    title: '50-year segments, r',
    flag: ({ flag, bestShift }: SegmentCorrelation): string =>
      flag === 'betterShift' ? `Best ${formatShift(bestShift)}` : flag ? 'Low' : 'Fits',
  },
  table: {
    endYear: 'End year',
    t: 't',
    r: 'r',
    glk: 'Sign agreement',
    overlap: 'Overlap (years)',
    future: 'In the future',
    accepted: 'Accepted',
    belowTop: 'Ranked below the top 10',
    ambiguous: 'The best t leads by less than 1.',
    rowLabel: ({ endYear, t, r, glk, overlap }: Candidate, labels: readonly string[]): string =>
      [
        `End year ${formatYear(endYear)}`,
        ...labels,
        `t ${formatStatistic(t)}`,
        `r ${formatStatistic(r)}`,
        `sign agreement ${formatPercentage(glk)}`,
        `overlap ${overlap} years`,
      ].join(', '),
  },
  statistics: {
    title: (endYear: number): string => `More statistics for ${formatYear(endYear)}`,
    tHollstein: 'Hollstein t',
    glkP: 'Sign agreement p',
    pairCount: 'Index pairs',
    probability: (p: number): string =>
      p < SMALLEST_SHOWN_PROBABILITY ? `< ${SMALLEST_SHOWN_PROBABILITY}` : p.toFixed(4),
    explain: 'What do these numbers mean?',
    citation: 'Citation',
    explanations: [
      {
        term: 't',
        text: 'Baillie-Pilcher t weighs r by the length of the overlap. It ranks the table. Among thousands of positions, a t above 4 often arises by chance.',
      },
      {
        term: 'r',
        text: 'The correlation of the two indexed curves, from −1 to 1. An index compares a ring with the mean of the five rings around it, which removes the age trend.',
      },
      {
        term: 'Sign agreement',
        text: 'Gleichläufigkeit: the share of years in which the unindexed sample and master both rise or both fall. Unrelated series score about 50%.',
      },
      {
        term: 'Sign agreement p',
        text: 'The chance that an unrelated series agrees this well at this one position. It does not allow for the many positions tested.',
      },
      {
        term: 'Overlap',
        text: 'The years that sample and master share. Indexing drops two at each end, so r and t use four pairs fewer.',
      },
      {
        term: 'Hollstein t',
        text: 'A second t, from the change between each ring and the one before. A true match is usually high on both.',
      },
      {
        term: 'Strong, Weak, Ambiguous',
        text: 'Strong: t of 4 or more with sign agreement of 60% or more. Weak: t from 3.5 to under 4. Ambiguous: the second-best t is less than 1 behind. They judge one master; the date at the top weighs all of them.',
      },
      {
        term: '50-year segments',
        text: 'Each part of the sample tested alone. Low: r is below the 99% level. Best −1: the part fits better one year earlier. Several in a row point to a missing or false ring.',
      },
    ],
  },
  accept: {
    action: 'Accept date',
    selectedSpan: 'Selected span',
    noSelection: 'Tap a row',
    alreadyAccepted: 'Date accepted',
    blockers: {
      sampleFinalized: errorStrings.rules.sampleFinalized,
      analysisOutdated: errorStrings.rules.analysisOutdated,
      masterChanged: errorStrings.rules.masterChanged,
      futureEndYear: errorStrings.rules.futureEndYear,
    } satisfies Record<AcceptanceBlocker, string>,
    confirmTitle: (endYear: number): string => `Accept ${formatYear(endYear)}?`,
    notReliable: 'Latewood does not rate this end year as reliable.',
    otherReliableYear: (endYear: number): string =>
      `Latewood’s reliable end year is ${formatYear(endYear)}, not this one.`,
    ringError: 'A suspected ring error could put it one year off.',
    userJudgement: 'Exports will record it as your own judgement.',
    replacement: (startYear: number, endYear: number): string =>
      `This replaces the accepted date ${formatYearSpan(startYear, endYear)} and its evidence.`,
    confirmJudgement: 'Accept on my judgement',
    confirmReplacement: 'Replace date',
  },
};
