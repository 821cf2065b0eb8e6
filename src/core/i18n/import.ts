import type { EntryError } from '@/domain/import/validate-entries';

import { errorStrings } from './errors';
import { formatCount, formatInteger } from './format';

export const importStrings = {
  title: 'Import series',
  chooser: {
    title: 'Add ring widths',
    message: 'Tucson, Heidelberg, CooRecorder, WinDENDRO, TRiDaS, Sheffield or CSV, up to 16 MB.',
  },
  project: 'Project',
  newProject: 'New project',
  noProject: {
    title: 'No projects yet',
    message: 'Samples belong to a project. Your file stays here while you create one.',
    action: 'Create project',
  },
  species: 'Species',
  unit: 'Unit',
  chooseUnit: 'Choose…',
  unitPerSeries: 'Per series',
  perSeriesHint: 'The series differ in species or unit. A choice here replaces all of them.',
  noUnitHint: 'The file states no unit.',
  idColumn: 'Column with the sample IDs',
  reverse: {
    title: 'Youngest ring first',
    detail: 'Turn on if the list runs from the bark to the pith.',
  },
  chronology: {
    title: 'This file holds a chronology',
    message: 'To date samples against it, make it one of your own masters.',
    action: 'Make an own master',
  },
  selectedCount: (selectedCount: number, totalCount: number): string =>
    `${formatInteger(selectedCount)} of ${formatInteger(totalCount)} selected`,
  selectAll: 'Select all',
  selectNone: 'Select none',
  sampleId: 'Sample ID',
  sampleIdPrefix: 'ID',
  ownSpecies: 'Species of this series',
  ownUnit: 'Unit of this series',
  selectSeries: (sampleId: string): string => `Import ${sampleId || 'this series'}`,
  showDetails: (sampleId: string, ringCount: number): string =>
    `Details of ${sampleId || 'this series'}, ${formatCount(ringCount, 'ring')}`,
  meanWidth: (widthMm: number): string => `Mean ${widthMm.toFixed(widthMm < 0.1 ? 3 : 2)} mm`,
  meanValue: (value: number): string => `Mean ${Number(value.toPrecision(4))}, no unit yet`,
  implausibleMean: 'That mean width is unusual for wood. Check the unit.',
  pith: 'Pith',
  barkEdge: 'Bark edge',
  sapwood: (ringCount: number): string =>
    ringCount === 0 ? 'Sapwood boundary' : formatCount(ringCount, 'sapwood ring'),
  segment: ({ number, count }: { number: number; count: number }): string =>
    `Part ${number} of ${count}. The series has a gap, and closing it would shift the rings.`,
  chronologyNote: 'A chronology, not the widths of one timber.',
  chartTitle: 'Ring width, µm',
  rawChartSummary: (ringCount: number): string =>
    `Chart of ${formatCount(ringCount, 'value')} without a unit`,
  table: {
    ring: 'Ring',
    rawValue: 'Value',
    showAll: (count: number): string => `All ${formatInteger(count)}`,
    widthsTitle: 'Ring widths, µm',
    rawValuesTitle: 'Values as written',
    range: (first: number, last: number, count: number): string =>
      `Rings ${formatInteger(first)}–${formatInteger(last)} of ${formatInteger(count)}`,
    row: (ringNumber: number, values: readonly number[]): string =>
      `From ring ${ringNumber}: ${values.join(', ')}`,
    previousPage: 'Earlier rings',
    nextPage: 'Later rings',
  },
  errors: {
    tooFewRings: errorStrings.rules.tooFewRings,
    missingSampleId: 'Enter a sample ID.',
    duplicateSampleId: errorStrings.rules.duplicateSampleId,
    repeatedSampleId: 'Another selected series has this sample ID.',
    missingSpecies: 'Choose a species.',
    missingUnit: 'Choose a unit.',
  } satisfies Record<EntryError, string>,
  invalidCount: (count: number): string =>
    `${formatInteger(count)} selected series cannot be saved.`,
  deselectInvalid: 'Deselect',
  save: (count: number): string =>
    count <= 1 ? 'Save sample' : `Save ${formatCount(count, 'sample')}`,
  saved: (count: number): string => `${formatCount(count, 'sample')} imported.`,
};
