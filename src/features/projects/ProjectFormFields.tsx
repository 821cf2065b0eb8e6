import type { ReactElement } from 'react';

import { TextField } from '@/components/controls/TextField';
import { Column } from '@/components/layout/Stack';
import { LocationFields } from '@/components/records/LocationFields';
import { SapwoodModelField } from '@/components/records/SapwoodModelField';
import { projectStrings } from '@/core/i18n/projects';
import {
  getDraftLocation,
  type ProjectDraft,
  type ProjectErrors,
} from '@/domain/projects/project-draft';

const strings = projectStrings.editor;

type ProjectFormFieldsProps = {
  draft: ProjectDraft;
  errors: ProjectErrors;
  onChange: (changes: Partial<ProjectDraft>) => void;
};

export function ProjectFormFields({
  draft,
  errors,
  onChange,
}: ProjectFormFieldsProps): ReactElement {
  return (
    <Column gap="lg">
      <TextField
        label={strings.name}
        value={draft.name}
        onChangeText={(name) => onChange({ name })}
        error={errors.name && strings.errors[errors.name]}
      />
      <TextField
        label={strings.siteName}
        value={draft.siteName}
        onChangeText={(siteName) => onChange({ siteName })}
      />
      <LocationFields
        draft={draft}
        errors={errors}
        coordinatesHint={strings.coordinatesHint}
        onChange={onChange}
      />
      {draft.region === 'EU' && (
        <SapwoodModelField
          modelId={draft.sapwoodModelId}
          location={getDraftLocation(draft)}
          onChange={(sapwoodModelId) => onChange({ sapwoodModelId })}
        />
      )}
      <TextField
        label={strings.notes}
        multiline
        value={draft.notes}
        onChangeText={(notes) => onChange({ notes })}
      />
    </Column>
  );
}
