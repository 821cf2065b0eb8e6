import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { DateEstimateCard, type NextStep } from '@/components/records/DateEstimateCard';
import { crossDateStrings as strings } from '@/core/i18n/cross-date';
import type { RunResults } from '@/db/cross-date-repository';
import type { AnalysisRun } from '@/domain/analyses/analysis';
import { hasConstantWidths, listNextSteps, type NextStepKind } from '@/domain/analyses/next-steps';
import { getProjectLocation } from '@/domain/projects/project';

import { MasterGrid } from './MasterGrid';
import { findRunOutdatedReason } from './outdated-run';

type RunSummaryProps = { results: RunResults; selectedMasterId: string | undefined };

export function getChooseMastersHref(run: AnalysisRun): Href {
  return `/choose-masters?sampleId=${run.sampleId}&runId=${run.id}`;
}

function buildNextSteps({ run, sample, project }: RunResults): NextStep[] {
  const targets: Record<NextStepKind, [LucideIcon, Href]> = {
    addCoordinates: [MapPin, `/project-editor?id=${project.id}`],
    measureMoreRings: [Ruler, `/ring-editor?id=${sample.id}&ringIndex=${sample.ringCount - 1}`],
    dateTogether: [Layers, `/site-dating/${project.id}`],
    changeMasters: [SlidersHorizontal, getChooseMastersHref(run)],
  };
  return listNextSteps(run, getProjectLocation(project) !== null).map((kind) => {
    const [icon, href] = targets[kind];
    return { ...strings.nextSteps[kind], icon, onPress: () => router.push(href) };
  });
}

/** Undefined when the reason of the estimate explains it. */
function getExplanation({ widthsUm, method, estimate }: AnalysisRun): string | undefined {
  if (hasConstantWidths(widthsUm)) return strings.constantWidths;
  return method === 'siteChronology' && estimate.confidence === 'high'
    ? strings.reliableMember
    : undefined;
}

/** The date estimate of the run, and the choice of the master whose evidence is shown. */
export function RunSummary({ results, selectedMasterId }: RunSummaryProps): ReactElement {
  const { run, sample, tables } = results;
  const isEditable = sample.status !== 'finalized';
  const outdatedReason = findRunOutdatedReason(results);
  const searchedMasterCount = run.searchedMasterIds.length;
  const crossDateAgain = {
    label: strings.outdated.action,
    onPress: () => router.push(getChooseMastersHref(run)),
  };
  const openRing = (ringIndex: number): void =>
    router.push(`/ring-editor?id=${sample.id}&ringIndex=${ringIndex}`);

  return (
    <>
      {outdatedReason && (
        <Banner
          tone="warning"
          title={strings.outdated.title}
          message={strings.outdated[outdatedReason]}
          action={isEditable ? crossDateAgain : undefined}
        />
      )}
      <DateEstimateCard
        estimate={run.estimate}
        searchedMasterCount={searchedMasterCount}
        isOutdated={outdatedReason !== null}
        explanation={getExplanation(run)}
        note={run.method === 'siteChronology' ? strings.groupEstimate : undefined}
        nextSteps={isEditable ? buildNextSteps(results) : []}
        onOpenRing={isEditable && !run.outdated ? openRing : undefined}
      >
        <MasterGrid
          {...{ tables, selectedMasterId, searchedMasterCount }}
          showsChanceWarning={
            run.estimate.confidence !== 'high' && tables.some(({ candidates }) => candidates[0])
          }
          onSelect={(masterId) => router.setParams({ masterId })}
          onShowAll={() => router.push(`/run-masters?runId=${run.id}`)}
        />
      </DateEstimateCard>
    </>
  );
}
