import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { siteDatingStrings as strings } from '@/core/i18n/site-dating';
import { SPACING } from '@/core/theme/dimensions';
import type { OwnMasterMembers } from '@/db/site-dating-repository';
import type { Project } from '@/domain/projects/project';
import { isAcceptable } from '@/domain/site-review/proposals';
import {
  listReviewedSamples,
  type ReviewedSample,
  type SiteReview,
} from '@/domain/site-review/review';

import { ReviewActionBar } from './ReviewActionBar';
import { type ReviewDialog, ReviewDialogHost } from './ReviewDialogHost';
import { ReviewList } from './ReviewList';
import { RunProgressBar } from './RunProgressBar';
import { TMatrixView } from './TMatrixView';
import type { SiteDatingRun } from './useSiteDatingRun';

type ReviewScreenProps = {
  project: Project;
  review: SiteReview;
  ownMasters: OwnMasterMembers[];
  run: SiteDatingRun;
};

const VIEW_OPTIONS = (['groups', 'tValues'] as const).map((value) => ({
  value,
  label: strings.views[value],
}));

/** A choice holds for one proposal; a new result with another year or confidence starts anew. */
function getChoiceKey({ sample, proposal, state }: ReviewedSample): string {
  return `${sample.id} ${proposal.estimate.endYear} ${state}`;
}

export function ReviewScreen({
  project,
  review,
  ownMasters,
  run,
}: ReviewScreenProps): ReactElement {
  const [view, setView] = useState<'groups' | 'tValues'>('groups');
  const [dialog, setDialog] = useState<ReviewDialog | null>(null);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const { excludedSampleIds } = review.dating.request;
  const isLocked = run.isRunning || review.outdatedReason !== null;

  const isSelected = (entry: ReviewedSample): boolean =>
    isAcceptable(entry.state) && (choices[getChoiceKey(entry)] ?? entry.state === 'reliable');
  const startAgain = (): void => void run.start(excludedSampleIds);

  function setExcluded(sampleId: string, isExcluded: boolean): void {
    const otherIds = excludedSampleIds.filter((id) => id !== sampleId);
    void run.start(isExcluded ? [...otherIds, sampleId] : otherIds);
  }

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={strings.title}
          subtitle={project.name}
          trailing={
            review.outdatedReason === null && (
              <IconButton
                icon={RefreshCw}
                label={strings.startAgain}
                disabled={run.isRunning}
                onPress={startAgain}
              />
            )
          }
        />
      }
      footer={
        run.isRunning ? (
          <RunProgressBar run={run} />
        ) : (
          <ReviewActionBar
            review={review}
            selectedSamples={review.genera.flatMap(listReviewedSamples).filter(isSelected)}
            onStartAgain={startAgain}
          />
        )
      }
    >
      <Column style={styles.views}>
        <SegmentedControl
          label={strings.views.label}
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
      </Column>
      {view === 'tValues' ? (
        <TMatrixView genera={review.genera} />
      ) : (
        <ReviewList
          {...{ review, ownMasters, isLocked, isSelected }}
          region={project.region}
          onSelect={(entry, isChosen) =>
            setChoices({ ...choices, [getChoiceKey(entry)]: isChosen })
          }
          onOpenDialog={setDialog}
          onStartAgain={startAgain}
        />
      )}
      {dialog && (
        <ReviewDialogHost
          {...{ dialog, project }}
          dating={review.dating}
          onSetExcluded={run.isRunning ? null : setExcluded}
          onClose={() => setDialog(null)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
