import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Badge, type Tone } from '@/components/feedback/Badges';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { restoreStrings } from '@/core/i18n/backup';
import type { Conflict } from '@/domain/backup/restore-plan';

import { PagedRows } from './PagedRows';

const strings = restoreStrings.conflicts;

const SIDE_OPTIONS = [
  { value: 'device', label: strings.sides.device },
  { value: 'backup', label: strings.sides.backup },
] as const;
const KEPT_TONE: Tone = { icon: Check, color: 'statusDraft', fill: 'statusDraftFill' };
const REPLACED_TONE: Tone = { icon: History, color: 'matchWeak', fill: 'matchWeakFill' };

function describeConflict({ type, projectName, newerSide, isLocked }: Conflict): string {
  const state = isLocked ? strings.locked : newerSide && strings.newerSides[newerSide];
  return [strings.types[type], projectName, state].filter(Boolean).join(' · ');
}

type ConflictCardProps = {
  conflicts: readonly Conflict[];
  replacesConflicts: boolean;
  onChange: (replacesConflicts: boolean) => void;
};

export function ConflictCard({
  conflicts,
  replacesConflicts,
  onChange,
}: ConflictCardProps): ReactElement {
  function renderConflict(conflict: Conflict): ReactElement {
    return (
      <Row accessible gap="md">
        <Column grow>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {conflict.name}
          </AppText>
          <AppText variant="detail" color="foregroundMuted">
            {describeConflict(conflict)}
          </AppText>
        </Column>
        {replacesConflicts && !conflict.isLocked ? (
          <Badge label={strings.replaced} tone={REPLACED_TONE} />
        ) : (
          <Badge label={strings.kept} tone={KEPT_TONE} />
        )}
      </Row>
    );
  }

  return (
    <Card>
      <CardSection>
        <AppText variant="heading" role="heading">
          {strings.title(conflicts.length)}
        </AppText>
        <AppText variant="label">{strings.choice}</AppText>
        <SegmentedControl
          label={strings.choice}
          options={SIDE_OPTIONS}
          value={replacesConflicts ? 'backup' : 'device'}
          onChange={(side) => onChange(side === 'backup')}
        />
        <AppText variant="detail" color="foregroundMuted">
          {strings.note}
        </AppText>
      </CardSection>
      <PagedRows items={conflicts} renderRow={renderConflict} />
    </Card>
  );
}
