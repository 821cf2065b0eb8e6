import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { SelectField } from '@/components/controls/SelectField';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { Column, ControlRow, Row } from '@/components/layout/Stack';
import { SpeciesField } from '@/components/records/SpeciesField';
import { useAction } from '@/components/useAction';
import { importStrings as strings } from '@/core/i18n/import';
import { seriesFileStrings } from '@/core/i18n/series-file';
import { loadSeriesFile, type SeriesFile } from '@/domain/import/series-file';
import { getSharedValue } from '@/domain/import/validate-entries';

import { UnitField } from './UnitField';
import type { ImportDraft } from './useImportDraft';
import type { ImportTarget } from './useImportTarget';

function ProjectField({ target }: { target: ImportTarget }): ReactElement {
  const { projects, project, selectProject, openProjectEditor } = target;
  if (!project) {
    const { title, message, action } = strings.noProject;
    return (
      <Banner
        tone="info"
        {...{ title, message }}
        action={{ label: action, onPress: openProjectEditor }}
      />
    );
  }
  return (
    <Row align="flex-end" gap="xs">
      <Column grow>
        <SelectField
          label={strings.project}
          options={projects.map(({ id, name }) => ({ value: id, label: name }))}
          value={project.id}
          onChange={selectProject}
        />
      </Column>
      <IconButton
        icon={FolderPlus}
        color="actionFill"
        label={strings.newProject}
        onPress={openProjectEditor}
      />
    </Row>
  );
}

function IdColumnField({
  file,
  draft,
}: {
  file: SeriesFile;
  draft: ImportDraft;
}): ReactElement | null {
  const reload = useAction(
    async (idColumnName: string) =>
      draft.loadFile(await loadSeriesFile(file.source, { idColumnName })),
    seriesFileStrings.readFailed,
  );
  const [defaultName, ...otherNames] = file.result.idColumnNames;
  if (defaultName === undefined || otherNames.length === 0) return null;
  return (
    <SelectField
      label={strings.idColumn}
      options={file.result.idColumnNames.map((name) => ({ value: name, label: name }))}
      value={file.options.idColumnName ?? defaultName}
      onChange={reload.run}
    />
  );
}

type ImportSettingsProps = {
  file: SeriesFile;
  draft: ImportDraft;
  target: ImportTarget;
  /** A missing choice is an error only once the user has tried to save. */
  showsErrors: boolean;
};

/** The choices that apply to all series of the file. */
export function ImportSettings({
  file,
  draft,
  target,
  showsErrors,
}: ImportSettingsProps): ReactElement {
  const species = getSharedValue(draft.entries, 'species');
  const unit = getSharedValue(draft.entries, 'unit');
  return (
    <>
      <ProjectField target={target} />
      <IdColumnField file={file} draft={draft} />
      <ControlRow>
        <SpeciesField
          label={strings.species}
          value={species ?? ''}
          onChange={(newSpecies) => draft.updateEntries(() => ({ species: newSpecies }))}
          error={showsErrors && species?.trim() === '' ? strings.errors.missingSpecies : undefined}
        />
        <UnitField
          label={strings.unit}
          value={unit}
          onChange={(newUnit) => draft.updateEntries(() => ({ unit: newUnit }))}
          hint={unit === null ? strings.noUnitHint : undefined}
          error={showsErrors && unit === null ? strings.errors.missingUnit : undefined}
        />
      </ControlRow>
      {(species === undefined || unit === undefined) && (
        <AppText variant="detail" color="foregroundMuted">
          {strings.perSeriesHint}
        </AppText>
      )}
      {file.result.isRingOrderUnknown && (
        <Card>
          <SwitchRow {...strings.reverse} value={draft.isReversed} onChange={draft.setIsReversed} />
        </Card>
      )}
    </>
  );
}
