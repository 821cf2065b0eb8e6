import type { WidthUnit } from '../units';

export const MINIMUM_RING_COUNT = 30;
export const MAXIMUM_RING_COUNT = 15_000;

export const SAMPLE_STATUSES = ['draft', 'analyzed', 'dated', 'finalized'] as const;
export type SampleStatus = (typeof SAMPLE_STATUSES)[number];

export type Sample = {
  /** UUID. */
  id: string;
  projectId: string;
  /** The label that the user gives; unique within a project. */
  sampleId: string;
  species: string;
  siteName: string;
  unitSource: WidthUnit;
  /** Oldest ring first. 0 is a missing ring. */
  widthsUm: number[];
  ringCount: number;
  pith: boolean;
  barkEdge: boolean;
  /** 0 when the last ring is the heartwood/sapwood boundary; null for heartwood only. */
  sapwoodRingCount: number | null;
  status: SampleStatus;
  datedStartYear: number | null;
  datedEndYear: number | null;
  acceptedAnalysisId: string | null;
  /** ISO 8601 timestamp in UTC. */
  updatedAt: string;
};

export type SampleMetadata = Pick<
  Sample,
  'sampleId' | 'species' | 'siteName' | 'pith' | 'barkEdge' | 'sapwoodRingCount'
>;

export type NewSample = SampleMetadata & Pick<Sample, 'unitSource' | 'widthsUm'>;

export function computeLengthUm(widthsUm: readonly number[]): number {
  return widthsUm.reduce((sum, widthUm) => sum + widthUm, 0);
}
