import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ConfidenceBadge, MatchBadge } from '@/components/feedback/Badges';
import { Row } from '@/components/layout/Stack';
import { RecordLine, RecordRow, SampleLabel, SampleOrigin } from '@/components/records/RecordRow';
import { archiveStrings as strings } from '@/core/i18n/archive';
import { commonStrings } from '@/core/i18n/common';
import { formatStatistic } from '@/core/i18n/format';
import type { ArchiveEntry } from '@/db/archive-repository';
import { getMatchFlag } from '@/domain/crossdating/flags';
import { formatYear } from '@/domain/years';

function getOutdatedNote({ run, isMasterChanged }: ArchiveEntry): string | null {
  if (run.outdated) return strings.ringsEdited;
  return isMasterChanged ? strings.masterChanged : null;
}

function Outcome({ run, lead }: ArchiveEntry): ReactElement {
  const acceptance = lead?.acceptance;
  const endYear = acceptance?.candidate.endYear ?? run.estimate.endYear;
  return (
    <Row>
      {acceptance ? (
        <AppText variant="caption" color="foregroundMuted">
          {acceptance.isUserJudgement ? strings.acceptedByJudgement : strings.accepted}
        </AppText>
      ) : (
        <ConfidenceBadge confidence={run.estimate.confidence} inline />
      )}
      {endYear !== null && <AppText variant="heading">{formatYear(endYear)}</AppText>}
    </Row>
  );
}

export function AnalysisRow({ entry }: { entry: ArchiveEntry }): ReactElement {
  const { run, sample, lead } = entry;
  const outdatedNote = getOutdatedNote(entry);
  // Without an accepted or estimated year no statistic is shown: a chance match can be "strong".
  const candidate =
    lead?.acceptance?.candidate ??
    lead?.candidates.find(({ endYear }) => endYear === run.estimate.endYear);
  const flag = candidate && getMatchFlag(candidate);

  return (
    <RecordRow
      core={{ ...sample, widthsUm: run.widthsUm }}
      onPress={() => router.push(`/run/${run.id}`)}
    >
      <SampleLabel sample={sample} trailing={!outdatedNote && <Outcome {...entry} />} />
      {lead && (
        <RecordLine
          trailing={
            candidate && <AppText variant="label">t&nbsp;{formatStatistic(candidate.t)}</AppText>
          }
        >
          <AppText variant="label">{lead.masterName}</AppText>
          {lead.isMasterRetired && ` · ${commonStrings.masterRetired}`}
        </RecordLine>
      )}
      <SampleOrigin sample={sample} trailing={flag && <MatchBadge flag={flag} inline />} />
      {outdatedNote && (
        <AppText variant="label" color="matchWeak">
          {outdatedNote}
        </AppText>
      )}
    </RecordRow>
  );
}
