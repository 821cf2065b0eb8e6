import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { Card, CardSection } from '@/components/layout/Card';
import { ScrollContent } from '@/components/layout/ScreenContainer';
import { Column, Row } from '@/components/layout/Stack';
import { restoreStrings as strings } from '@/core/i18n/backup';
import { formatInteger } from '@/core/i18n/format';
import type { Renaming } from '@/domain/backup/restore-plan';

import { ConflictCard } from './ConflictCard';
import { PagedRows } from './PagedRows';
import type { RestoreChoices, RestorePreview } from './restore-backup';

/** The Archive lists one analysis for each run, so the runs are counted. */
const LISTED_TYPES = ['project', 'sample', 'run', 'siteDating', 'ownMaster', 'favorite'] as const;

function AdditionCard({ preview }: { preview: RestorePreview }): ReactElement {
  const counts = { ...preview.plan.addedCounts, favorite: preview.addedFavoriteCount };
  const addedTypes = LISTED_TYPES.filter((type) => counts[type] > 0);
  return (
    <Card>
      <CardSection>
        <AppText variant="heading" role="heading">
          {strings.additions}
        </AppText>
        {addedTypes.length === 0 && (
          <AppText color="foregroundMuted">{strings.noAdditions}</AppText>
        )}
        {addedTypes.map((type) => (
          <Row key={type} accessible justify="space-between" testID={`added-${type}`}>
            <AppText>{strings.additionLabels[type]}</AppText>
            <AppText variant="bodyStrong">{formatInteger(counts[type])}</AppText>
          </Row>
        ))}
      </CardSection>
    </Card>
  );
}

function RenamingCard({ renamings }: { renamings: Renaming[] }): ReactElement {
  return (
    <Card>
      <CardSection>
        <AppText variant="heading" role="heading">
          {strings.renamings.title(renamings.length)}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          {strings.renamings.note}
        </AppText>
      </CardSection>
      <PagedRows
        items={renamings}
        renderRow={({ oldLabel, newLabel }) => (
          <AppText>{strings.renamings.row(oldLabel, newLabel)}</AppText>
        )}
      />
    </Card>
  );
}

type RestoreSummaryProps = {
  preview: RestorePreview;
  choices: RestoreChoices;
  onChange: (choices: RestoreChoices) => void;
};

export function RestoreSummary({ preview, choices, onChange }: RestoreSummaryProps): ReactElement {
  const { conflicts, renamings } = preview.plan;
  return (
    <ScrollContent>
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {strings.backupDate(preview.backup.header.createdAt)}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          {preview.fileName}
        </AppText>
      </Column>
      <AdditionCard preview={preview} />
      {preview.hasOtherSettings && (
        <Card>
          <SwitchRow
            {...strings.settings}
            value={choices.restoresSettings}
            onChange={(restoresSettings) => onChange({ ...choices, restoresSettings })}
          />
        </Card>
      )}
      {conflicts.length > 0 && (
        <ConflictCard
          conflicts={conflicts}
          replacesConflicts={choices.replacesConflicts}
          onChange={(replacesConflicts) => onChange({ ...choices, replacesConflicts })}
        />
      )}
      {renamings.size > 0 && <RenamingCard renamings={[...renamings.values()]} />}
      <AppText variant="detail" color="foregroundMuted" align="center">
        {strings.noDeletions}
      </AppText>
    </ScrollContent>
  );
}
