import type { ReactElement } from 'react';

import { Badge, CONFIDENCE_TONES } from '@/components/feedback/Badges';
import type { ReviewedSample } from '@/domain/site-review/review';

import { getConfidenceLabel } from './proposal-notes';

type ProposalBadgeProps = { entry: ReviewedSample; inline?: boolean };

export function ProposalBadge({ entry, inline = false }: ProposalBadgeProps): ReactElement {
  const tone = CONFIDENCE_TONES[entry.isOutdated ? 'none' : entry.proposal.estimate.confidence];
  return <Badge inline={inline} label={getConfidenceLabel(entry)} tone={tone} />;
}
