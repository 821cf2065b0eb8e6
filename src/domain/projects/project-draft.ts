import { parseDecimalInput } from '../decimal-input';
import type { Coordinates, Region } from '../region';
import { getProjectLocation, type ProjectFields } from './project';

export const MAXIMUM_PROJECT_NAME_LENGTH = 80;

const MAXIMUM_DEGREES = { lat: 90, lon: 180 };

/** The project form, with the coordinates as typed. */
export type ProjectDraft = Omit<ProjectFields, 'lat' | 'lon'> & { lat: string; lon: string };

export type ProjectErrorCode =
  'nameMissing' | 'nameTooLong' | 'coordinateMissing' | 'latInvalid' | 'lonInvalid';

export type ProjectErrors = Partial<Record<'name' | 'lat' | 'lon', ProjectErrorCode>>;

export function createProjectDraft(
  project: ProjectFields | null,
  defaultRegion: Region,
): ProjectDraft {
  return {
    name: project?.name ?? '',
    siteName: project?.siteName ?? '',
    region: project?.region ?? defaultRegion,
    lat: String(project?.lat ?? ''),
    lon: String(project?.lon ?? ''),
    notes: project?.notes ?? '',
    sapwoodModelId: project?.sapwoodModelId ?? null,
  };
}

function parseDegrees(draft: ProjectDraft, axis: keyof Coordinates): number | null {
  const degrees = parseDecimalInput(draft[axis]);
  return degrees !== null && Math.abs(degrees) <= MAXIMUM_DEGREES[axis] ? degrees : null;
}

/** Null unless both coordinates are valid. */
export function getDraftLocation(draft: ProjectDraft): Coordinates | null {
  return getProjectLocation({ lat: parseDegrees(draft, 'lat'), lon: parseDegrees(draft, 'lon') });
}

function findErrors(draft: ProjectDraft): ProjectErrors {
  const errors: ProjectErrors = {};
  const nameLength = [...draft.name.trim()].length;
  if (nameLength === 0) errors.name = 'nameMissing';
  if (nameLength > MAXIMUM_PROJECT_NAME_LENGTH) errors.name = 'nameTooLong';

  if (draft.lat.trim() === '' && draft.lon.trim() === '') return errors;
  for (const axis of ['lat', 'lon'] as const) {
    if (draft[axis].trim() === '') errors[axis] = 'coordinateMissing';
    else if (parseDegrees(draft, axis) === null) errors[axis] = `${axis}Invalid`;
  }
  return errors;
}

/** `fields` is null exactly when there are errors. */
export function validateProjectDraft(draft: ProjectDraft): {
  fields: ProjectFields | null;
  errors: ProjectErrors;
} {
  const errors = findErrors(draft);
  if (Object.keys(errors).length > 0) return { fields: null, errors };
  const fields = {
    ...draft,
    name: draft.name.trim(),
    siteName: draft.siteName.trim(),
    notes: draft.notes.trim(),
    lat: parseDegrees(draft, 'lat'),
    lon: parseDegrees(draft, 'lon'),
  };
  return { fields, errors };
}
