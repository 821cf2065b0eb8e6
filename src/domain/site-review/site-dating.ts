import type { SiteDatingRequest, SiteDatingResult } from '../site-dating/types';

/** The latest dating of all samples of a project. Plain JSON. */
export type SiteDating = {
  projectId: string;
  /** ISO 8601 timestamp in UTC. */
  createdAt: string;
  libraryVersion: number;
  /** The version that each master named in the result had, by master ID. */
  masterVersions: Record<string, number>;
  /** The input as it was analyzed; a later change to it makes the result outdated. */
  request: SiteDatingRequest;
  result: SiteDatingResult;
};
