import type { SapwoodModel } from '@/domain/felling/sapwood-models';
import { formatYearSpan, type YearSpan } from '@/domain/years';

import { formatSapwoodModel } from './felling';
import { formatCount, formatInteger } from './format';

export const reportSheetStrings = {
  title: 'Report',
  contents:
    'A PDF with the summary, sample table, bar diagram, t-values, best matches and their sources, overlay charts, method and ring widths.',
  noDates: 'No date is accepted yet, so the report lists every sample as undated.',
  userJudgements: (count: number): string =>
    `${formatCount(count, 'date is', 'dates are')} marked as your own judgement.`,
  combined: (count: number): string => `It includes your combination of ${count} felling dates.`,
  notCombined:
    'For a combined felling date, select timbers under Felling dates and share from there.',
  share: 'Share PDF',
  failed: 'The report could not be shared. Check free storage and try again.',
  noSamples: { title: 'Nothing to report', message: 'Import a series into this project first.' },
  fileName: (projectName: string): string => `${projectName} report`,
};

/** The text of the printed report. */
export const reportStrings = {
  kind: 'Tree-ring dating report',
  facts: { site: 'Site', region: 'Region', coordinates: 'Coordinates', date: 'Report date' },
  userJudgementMark: '†',
  summary: {
    title: 'Summary',
    datedCount: 'Samples dated',
    fraction: (count: number, total: number): string =>
      `${formatInteger(count)} of ${formatInteger(total)}`,
    span: 'Dated rings',
    latestFelling: (label: string): string => `Latest felling date (${label})`,
    combinedFelling: 'Combined felling date',
    dated: (datedCount: number, sampleCount: number, { startYear, endYear }: YearSpan): string =>
      `Of ${formatCount(sampleCount, 'sample')}, ${formatCount(datedCount, 'is', 'are')} dated, with rings from the years ${formatYearSpan(startYear, endYear)}.`,
    noneDated: (sampleCount: number): string =>
      `The project has ${formatCount(sampleCount, 'sample')}. No date has been accepted.`,
    floating: (count: number): string =>
      `${count} undated samples match others and are shown at their relative positions.`,
    reliable: (count: number): string =>
      `The software rated ${formatCount(count, 'date')} as reliable.`,
    userJudgements: (count: number): string =>
      `${formatCount(count, 'date was', 'dates were')} accepted on the analyst’s own judgement, not rated as reliable by the software, and ${count === 1 ? 'is' : 'are'} marked †.`,
    combination: (labels: string[]): string =>
      `The analyst combined ${labels.join(', ')} as one felling`,
    notes: 'Notes',
  },
  samples: {
    title: 'Samples',
    columns: {
      sample: 'Sample',
      species: 'Species',
      rings: 'Rings',
      mean: 'Mean',
      pith: 'Pith',
      sapwood: 'Sapwood',
      barkEdge: 'Bark',
      years: 'Years',
      fellingDate: 'Felling date',
      method: 'Dated',
    },
    yes: 'yes',
    boundary: 'H/S',
    methods: { singleSample: 'alone', siteChronology: 'in group' },
    key: 'Mean: mean ring width in mm. Sapwood: count of sapwood rings; H/S: the last ring is the heartwood/sapwood boundary. Bark: bark edge. In group: dated through the mean of the samples that it matches.',
    userJudgementKey: '† Accepted on the analyst’s own judgement.',
  },
  diagram: {
    title: 'Bar diagram',
    datedSet: (genus: string): string => `${genus}, dated samples`,
    floatingSet: (genus: string, number: number): string =>
      `${genus}, floating group ${number} (relative years, not calendar dates)`,
  },
  matrix: {
    title: 't-values between samples',
    key: 'Baillie-Pilcher t at the positions of the bar diagram, truncated to one decimal. Bold: 3.5 or more. Dash: fewer than 30 shared years.',
  },
  matches: {
    title: 'Best matches',
    chronology: (genus: string, sampleCount: number, { startYear, endYear }: YearSpan): string =>
      `${genus} site chronology, ${formatYearSpan(startYear, endYear)} (mean of ${sampleCount} samples)`,
    unreliableChronology: 'The software does not rate the date of this chronology as reliable.',
    members: (labels: string[]): string => `Averaged from ${labels.join(', ')}.`,
    samples: 'Individual samples',
    key: 'The first master of each sample is the one on which its date was accepted. A sample dated in a group rests on the match of the group’s mean or on its dated members, so its own t may be low.',
    sample: 'Sample',
    master: 'Master',
    statistics: ['End year', 'Overlap', 't', 'r', 'Sign agreement'],
    sources: 'Sources of the masters',
  },
  overlays: {
    title: 'Overlay charts',
    key: 'Baillie-Pilcher indices of the sample (thick orange line) and the master (thin blue line) at the accepted position. The index of a missing ring is clipped.',
    caption: (masterName: string, t: string): string => `${masterName}, t = ${t}`,
  },
  sapwood: {
    title: 'Sapwood model',
    model: (model: SapwoodModel): string =>
      `Felling ranges for oak use the model for ${formatSapwoodModel(model)}: a log-normal distribution fitted to ${model.observationCount} sapwood counts, with the parameters of the R package fellingdater. Source: ${model.citation}`,
    noModel: 'No sapwood model was applied.',
    rules:
      'A bark edge gives the felling year. With a model, oak with sapwood or its boundary gets the range that holds 95.4% of the probability, and oak with heartwood only gets its last ring plus the fewest sapwood rings of that range. Any other timber was felled no earlier than its last ring. A combined date is the product of the timbers’ distributions, and is withheld when their agreement index is below 60%. Felling precedes use, and timber may have been stored or reused.',
  },
  method: {
    title: 'Method',
    paragraphs: [
      'Latewood compares a series with the selected masters, by default those of its genus and region, at every position that overlaps by 30 years or more. The t-values follow Baillie & Pilcher (1973): widths are indexed as the logarithm of their percentage of a five-year mean, and t is computed from the correlation r of the overlap less its four end years. Sign agreement (Gleichläufigkeit) is the share of year-to-year changes with the same direction.',
      'The highest t alone does not decide a date, because a search of many masters produces high values by chance. For the date estimate, sample and masters are log-transformed and whitened. The sample is correlated with the mean of each master and its neighbours and, if the site has coordinates, with a reference interpolated for the site. Each correlation becomes a likelihood ratio of a true against a chance match; the ratios are averaged for each end year, weighted by distance, species and replication. The best year is also checked against the consensus of its best masters. A date is rated as reliable only when its year clearly outweighs all other years, a missing or false ring, and the possibility that the library does not cover it. An error in the outermost rings can go undetected.',
      'For a site chronology, samples of one genus that match each other are standardized and averaged, and their mean is dated in the same way, or from members that already have a date. Each member is then tested against the mean of the others and of the best masters, and shares the rating of the group only if it fits well and shows no ring error. No sample is scored against a mean or master that contains it. Years are those of the last measured ring; there is no year 0.',
    ],
    versions: (appVersion: string | undefined, libraryVersions: number[]): string =>
      `Prepared with Latewood ${appVersion ?? '(development build)'} and master library ${libraryVersions.length === 1 ? 'version' : 'versions'} ${libraryVersions.join(', ')}.`,
  },
  widths: {
    title: 'Ring widths',
    key: 'In micrometres, oldest ring first; 0 is a missing ring. Each line starts with the year of its first ring, or with its ring number for an undated sample.',
  },
};
