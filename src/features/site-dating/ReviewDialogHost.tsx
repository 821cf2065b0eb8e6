import type { ReactElement } from 'react';

import type { Project } from '@/domain/projects/project';
import type { ReviewedGroup, ReviewedSample } from '@/domain/site-review/review';
import type { SiteDating } from '@/domain/site-review/site-dating';

import { EvidenceDialog } from './EvidenceDialog';
import { ProposalDialog } from './ProposalDialog';
import { SaveMasterDialog } from './SaveMasterDialog';

export type ReviewDialog =
  | { kind: 'sample'; entry: ReviewedSample }
  | { kind: 'evidence' | 'saveMaster'; group: ReviewedGroup };

type ReviewDialogHostProps = {
  dialog: ReviewDialog;
  project: Project;
  dating: SiteDating;
  /** Null while a run is in progress. */
  onSetExcluded: ((sampleId: string, isExcluded: boolean) => void) | null;
  onClose: () => void;
};

export function ReviewDialogHost(props: ReviewDialogHostProps): ReactElement {
  const { dialog, project, dating, onSetExcluded, onClose } = props;
  switch (dialog.kind) {
    case 'sample':
      return <ProposalDialog entry={dialog.entry} {...{ onSetExcluded, onClose }} />;
    case 'evidence':
      return <EvidenceDialog group={dialog.group} onClose={onClose} />;
    case 'saveMaster':
      return <SaveMasterDialog group={dialog.group} {...{ project, dating, onClose }} />;
  }
}
