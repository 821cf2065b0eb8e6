import {
  createProjectDraft,
  type ProjectDraft,
  validateProjectDraft,
} from '@/domain/projects/project-draft';
import { buildProjectFields } from '@test/support/records';

function validateDraft(overrides: Partial<ProjectDraft>) {
  return validateProjectDraft({ ...createProjectDraft(null, 'EU'), name: 'Barn', ...overrides });
}

test.each([
  ['an empty name', '', 'nameMissing'],
  ['a name of spaces', '   ', 'nameMissing'],
  ['81 characters', 'x'.repeat(81), 'nameTooLong'],
])('rejects %s', (_, name, code) => {
  expect(validateDraft({ name })).toEqual({ fields: null, errors: { name: code } });
});

test.each([
  ['1 character', 'x'],
  ['80 characters', 'x'.repeat(80)],
  ['80 characters that are surrogate pairs', '𠮷'.repeat(80)],
])('accepts a name of %s', (_, name) => {
  expect(validateDraft({ name }).errors).toEqual({});
});

test('trims the text fields', () => {
  const { fields } = validateDraft({ name: ' Barn ', siteName: ' Kent ', notes: ' Roof\n' });

  expect(fields).toMatchObject({ name: 'Barn', siteName: 'Kent', notes: 'Roof' });
});

test.each([
  ['', ' ', null, null],
  ['54,35', '-2.1', 54.35, -2.1],
  ['0', '0', 0, 0],
  ['−90', '180', -90, 180],
])('reads the coordinates %j, %j', (lat, lon, expectedLat, expectedLon) => {
  expect(validateDraft({ lat, lon }).fields).toMatchObject({ lat: expectedLat, lon: expectedLon });
});

test.each([
  ['54', '', { lon: 'coordinateMissing' }],
  ['', '18', { lat: 'coordinateMissing' }],
  ['90.1', '18', { lat: 'latInvalid' }],
  ['54', '-180.5', { lon: 'lonInvalid' }],
  ['54°21′', '18 E', { lat: 'latInvalid', lon: 'lonInvalid' }],
])('rejects the coordinates %j, %j', (lat, lon, errors) => {
  expect(validateDraft({ lat, lon })).toEqual({ fields: null, errors });
});

test('an unedited draft gives the fields of its project', () => {
  const fields = buildProjectFields({ lat: 0, lon: -2.5, sapwoodModelId: 'wazny-1990' });

  expect(validateProjectDraft(createProjectDraft(fields, 'AS')).fields).toEqual(fields);
});
