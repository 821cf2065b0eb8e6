import { parseWholeNumberInput } from '../decimal-input';
import type { SampleMetadata } from './sample';

export const SAPWOOD_KINDS = ['none', 'boundary', 'rings'] as const;
export type SapwoodKind = (typeof SAPWOOD_KINDS)[number];

/** The metadata form. `sapwoodRingCount` is as typed, and is read for the kind "rings" only. */
export type SampleDraft = Omit<SampleMetadata, 'sapwoodRingCount'> & {
  sapwoodKind: SapwoodKind;
  sapwoodRingCount: string;
};

export type SampleErrorCode =
  'sampleIdMissing' | 'duplicateSampleId' | 'speciesMissing' | 'sapwoodRingCountInvalid';

export type SampleErrors = Partial<
  Record<'sampleId' | 'species' | 'sapwoodRingCount', SampleErrorCode>
>;

function getSapwoodKind(sapwoodRingCount: number | null): SapwoodKind {
  if (sapwoodRingCount === null) return 'none';
  return sapwoodRingCount === 0 ? 'boundary' : 'rings';
}

export function createSampleDraft(sample: SampleMetadata): SampleDraft {
  const { sampleId, species, siteName, pith, barkEdge, sapwoodRingCount } = sample;
  return {
    sampleId,
    species,
    siteName,
    pith,
    barkEdge,
    sapwoodKind: getSapwoodKind(sapwoodRingCount),
    sapwoodRingCount: sapwoodRingCount ? String(sapwoodRingCount) : '',
  };
}

/** `metadata` is null exactly when there are errors. */
export function validateSampleDraft(
  { sapwoodKind, ...draft }: SampleDraft,
  ringCount: number,
  otherSampleIds: readonly string[],
): { metadata: SampleMetadata | null; errors: SampleErrors } {
  const typedCount = parseWholeNumberInput(draft.sapwoodRingCount) ?? 0;
  const metadata = {
    ...draft,
    sampleId: draft.sampleId.trim(),
    species: draft.species.trim(),
    siteName: draft.siteName.trim(),
    sapwoodRingCount: { none: null, boundary: 0, rings: typedCount }[sapwoodKind],
  };

  const errors: SampleErrors = {};
  if (metadata.sampleId === '') errors.sampleId = 'sampleIdMissing';
  if (otherSampleIds.includes(metadata.sampleId)) errors.sampleId = 'duplicateSampleId';
  if (metadata.species === '') errors.species = 'speciesMissing';
  if (sapwoodKind === 'rings' && (typedCount < 1 || typedCount > ringCount)) {
    errors.sapwoodRingCount = 'sapwoodRingCountInvalid';
  }
  return { metadata: Object.keys(errors).length === 0 ? metadata : null, errors };
}
