import { desc, eq } from 'drizzle-orm';

import type { Sample } from '@/domain/samples/sample';

import type { QueryContext } from './database';
import { sampleColumns } from './sample-rows';
import { projects } from './schema/projects';
import { samples } from './schema/samples';

export type DashboardSummary = {
  hasProjects: boolean;
  activeProjectCount: number;
  finalizedSampleCount: number;
  recentSamples: Sample[];
};

const RECENT_SAMPLE_COUNT = 5;

export async function loadDashboardSummary({ orm }: QueryContext): Promise<DashboardSummary> {
  return {
    hasProjects: (await orm.$count(projects)) > 0,
    activeProjectCount: await orm.$count(projects, eq(projects.archived, false)),
    finalizedSampleCount: await orm.$count(samples, eq(samples.status, 'finalized')),
    recentSamples: await orm
      .select(sampleColumns)
      .from(samples)
      .orderBy(desc(samples.updatedAt))
      .limit(RECENT_SAMPLE_COUNT),
  };
}
