import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Checkbox } from '@/components/controls/Checkbox';
import { StatusBadge } from '@/components/feedback/Badges';
import { TimberBar } from '@/components/graphics/BarDiagram';
import type { SpanScale } from '@/components/graphics/SpanBar';
import { Row } from '@/components/layout/Stack';
import { TimberRow } from '@/components/records/TimberRow';
import { describeTimber } from '@/core/i18n/bar-diagram';
import { commonStrings } from '@/core/i18n/common';
import { siteDatingStrings } from '@/core/i18n/site-dating';
import { isAcceptable } from '@/domain/site-review/proposals';
import type { ReviewedSample } from '@/domain/site-review/review';
import { computeDatedSpan, formatYearSpan } from '@/domain/years';

import { ProposalBadge } from './ProposalBadge';
import { getConfidenceLabel, getProposalWarning, isExcluded } from './proposal-notes';

type ProposalRowProps = {
  entry: ReviewedSample;
  /** The scale of the sample's group. */
  scale: SpanScale | null;
  isSelected: boolean;
  /** Null while no date can be accepted. */
  onSelect: ((isSelected: boolean) => void) | null;
  onPress: () => void;
};

const strings = siteDatingStrings.sample;

/** The accepted span, else the proposed one, else the position in a floating group. */
function formatYears({ sample, proposal, timber }: ReviewedSample): string | null {
  const endYear = sample.datedEndYear ?? proposal.estimate.endYear;
  if (endYear === null) return timber && strings.years(timber.startYear, timber.endYear);
  return formatYearSpan(computeDatedSpan(endYear, sample.ringCount).startYear, endYear);
}

function renderLeading({ entry, isSelected, onSelect }: ProposalRowProps): ReactElement {
  if (onSelect && isAcceptable(entry.state)) {
    const label = strings.include(entry.sample.sampleId);
    return <Checkbox label={label} checked={isSelected} onChange={onSelect} />;
  }
  if (entry.conflict) return <Icon icon={TriangleAlert} color="errorForeground" />;
  if (entry.state === 'dated') return <Icon icon={Check} color="foregroundMuted" />;
  return <Icon icon={Minus} color="foregroundMuted" />;
}

function renderBadge(entry: ReviewedSample): ReactElement | null {
  const { sample, state, timber } = entry;
  if (state === 'dated') return <StatusBadge status={sample.status} />;
  // The header of a group states the confidence that its members share by default.
  if (timber && state !== 'possible') return null;
  return <ProposalBadge inline entry={entry} />;
}

export function ProposalRow(props: ProposalRowProps): ReactElement {
  const { entry, scale, onPress } = props;
  const { sample, state, timber } = entry;
  const years = formatYears(entry);
  const warning = getProposalWarning(entry);
  const exclusionNote = isExcluded(entry) ? strings.removed : null;
  const status =
    state === 'dated' ? commonStrings.statuses[sample.status] : getConfidenceLabel(entry);
  const description = [status, years, timber && describeTimber(timber), warning, exclusionNote];

  return (
    <TimberRow
      label={sample.sampleId}
      description={description.filter(Boolean).join('. ')}
      leading={renderLeading(props)}
      onPress={onPress}
      trailing={
        <Row wrap style={{ flexShrink: 1, rowGap: 0 }}>
          {renderBadge(entry)}
          {years && <AppText variant="label">{years}</AppText>}
        </Row>
      }
    >
      {timber && scale && <TimberBar timber={timber} scale={scale} />}
      {warning && (
        <AppText variant="caption" color={entry.conflict ? 'errorForeground' : 'matchWeak'}>
          {warning}
        </AppText>
      )}
      {exclusionNote && (
        <AppText variant="caption" color="foregroundMuted">
          {exclusionNote}
        </AppText>
      )}
    </TimberRow>
  );
}
