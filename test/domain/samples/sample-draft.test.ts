import {
  createSampleDraft,
  type SampleDraft,
  validateSampleDraft,
} from '@/domain/samples/sample-draft';
import { buildNewSample } from '@test/support/records';

function validateDraft(overrides: Partial<SampleDraft>) {
  const draft = { ...createSampleDraft(buildNewSample()), ...overrides };
  return validateSampleDraft(draft, 140, ['S-02']);
}

test.each([
  [{ sampleId: ' ' }, { sampleId: 'sampleIdMissing' }],
  [{ sampleId: ' S-02 ' }, { sampleId: 'duplicateSampleId' }],
  [{ species: ' ' }, { species: 'speciesMissing' }],
])('rejects %j', (overrides, errors) => {
  expect(validateDraft(overrides)).toEqual({ metadata: null, errors });
});

test.each(['', '0', '141', '12.5', '1,000', '-3'])('rejects %j sapwood rings of 140', (text) => {
  expect(validateDraft({ sapwoodKind: 'rings', sapwoodRingCount: text }).errors).toEqual({
    sapwoodRingCount: 'sapwoodRingCountInvalid',
  });
});

test.each([
  ['none', null],
  ['boundary', 0],
  ['rings', 140],
] as const)('stores the sapwood kind %s as %j', (sapwoodKind, expectedCount) => {
  const { metadata } = validateDraft({ sapwoodKind, sapwoodRingCount: '140' });

  expect(metadata?.sapwoodRingCount).toBe(expectedCount);
});

test.each([null, 0, 12])('an unedited draft keeps the sapwood count %j', (sapwoodRingCount) => {
  const draft = createSampleDraft(buildNewSample({ sapwoodRingCount }));

  expect(validateSampleDraft(draft, 140, []).metadata?.sapwoodRingCount).toBe(sapwoodRingCount);
});
