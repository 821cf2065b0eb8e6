import type { Project } from '@/domain/projects/project';
import {
  MAXIMUM_PROJECT_NAME_LENGTH,
  type ProjectErrorCode,
} from '@/domain/projects/project-draft';
import type { Coordinates } from '@/domain/region';

import { commonStrings } from './common';
import { formatCount, formatInteger } from './format';

export const projectStrings = {
  siteAndRegion: ({ siteName, region }: Pick<Project, 'siteName' | 'region'>): string =>
    [siteName, commonStrings.regions[region]].filter(Boolean).join(' · '),
  list: {
    filter: 'Projects to show',
    active: 'Active',
    archived: 'Archived',
    sampleCount: (count: number): string => formatCount(count, 'sample'),
    finalizedCount: (count: number): string => ` · ${formatInteger(count)} finalized`,
    noActive: {
      title: 'No active projects',
      message: 'Restore an archived project, or create one for a new site.',
    },
    noArchived: {
      title: 'No archived projects',
      message: 'Archive a project when its work is done. It keeps all its samples and analyses.',
    },
  },
  detail: {
    title: 'Project',
    location: ({ lat, lon }: Coordinates): string =>
      `${Math.abs(lat)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon)}° ${lon < 0 ? 'W' : 'E'}`,
    samples: 'Samples',
    dateAll: 'Date all samples',
    fellingDates: 'Felling dates',
    report: 'Report',
    export: 'Export',
    edit: 'Edit project',
    archive: 'Archive',
    restore: 'Restore',
    archivedNotice: 'This project is archived.',
    archivedToast: 'Project archived.',
    restoredToast: 'Project restored.',
    deletedToast: 'Project deleted.',
    deleteTitle: 'Delete this project?',
    deleteMessage: (name: string, sampleCount: number, finalizedCount: number): string => {
      if (sampleCount === 0) return `“${name}” has no samples. Deleting it cannot be undone.`;
      const finalizedNote = finalizedCount ? ` (${formatInteger(finalizedCount)} finalized)` : '';
      return `Deleting “${name}” also deletes its ${formatCount(sampleCount, 'sample')}${finalizedNote} and all their analyses. This cannot be undone.`;
    },
    deleteConfirm: 'Delete project',
  },
  editor: {
    newTitle: 'New project',
    editTitle: 'Edit project',
    save: 'Save project',
    name: 'Name',
    siteName: 'Site name',
    region: 'Region',
    lat: 'Latitude',
    lon: 'Longitude',
    latPlaceholder: 'Such as 54.35',
    lonPlaceholder: 'Such as −2.1',
    coordinatesHint:
      'Optional, in degrees; south and west are negative. Coordinates give nearby masters more weight, so more samples date.',
    notes: 'Notes',
    sapwoodModel: 'Sapwood model for oak',
    suggestedOption: 'Suggested from coordinates',
    suggestion: (model: string): string => `Suggested: ${model}`,
    noCoordinates: 'Add coordinates or choose a model to get felling date ranges.',
    noNearbyModel: 'No model covers this location. Choose one to get felling date ranges.',
    errors: {
      nameMissing: 'Enter a name.',
      nameTooLong: `Use ${MAXIMUM_PROJECT_NAME_LENGTH} characters or fewer.`,
      coordinateMissing: 'Enter both coordinates, or neither.',
      latInvalid: 'Enter a number from −90 to 90.',
      lonInvalid: 'Enter a number from −180 to 180.',
    } satisfies Record<ProjectErrorCode, string>,
  },
};
