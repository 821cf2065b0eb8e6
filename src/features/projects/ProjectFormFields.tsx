import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/AppText';
import { Field } from '@/components/controls/Field';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SelectField } from '@/components/controls/SelectField';
import { TextField } from '@/components/controls/TextField';
import { Column, ControlRow } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { formatSapwoodModel } from '@/core/i18n/felling';
import { projectStrings } from '@/core/i18n/projects';
import { SAPWOOD_MODELS } from '@/domain/felling/sapwood-models';
import { suggestSapwoodModel } from '@/domain/felling/select-sapwood-model';
import {
  getDraftLocation,
  type ProjectDraft,
  type ProjectErrors,
} from '@/domain/projects/project-draft';
import { REGIONS } from '@/domain/region';

const strings = projectStrings.editor;

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const REGION_OPTIONS = REGIONS.map((value) => ({ value, label: commonStrings.regions[value] }));
const MODEL_OPTIONS = [
  { value: '', label: strings.suggestedOption },
  ...SAPWOOD_MODELS.map((model) => ({ value: model.id, label: formatSapwoodModel(model) })),
];

function describeSapwoodModel(draft: ProjectDraft): string {
  const chosenModel = SAPWOOD_MODELS.find(({ id }) => id === draft.sapwoodModelId);
  if (chosenModel) return chosenModel.citation;
  const location = getDraftLocation(draft);
  if (!location) return strings.noCoordinates;
  const model = suggestSapwoodModel(location);
  return model ? strings.suggestion(formatSapwoodModel(model)) : strings.noNearbyModel;
}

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
  function renderCoordinateField(axis: 'lat' | 'lon'): ReactElement {
    const errorCode = errors[axis];
    return (
      <TextField
        label={strings[axis]}
        placeholder={strings[`${axis}Placeholder`]}
        keyboardType={SIGNED_KEYBOARD}
        autoCorrect={false}
        value={draft[axis]}
        onChangeText={(text) => onChange({ [axis]: text })}
        error={errorCode && strings.errors[errorCode]}
      />
    );
  }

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
      <Field label={strings.region}>
        <SegmentedControl
          label={strings.region}
          options={REGION_OPTIONS}
          value={draft.region}
          onChange={(region) => onChange({ region })}
        />
      </Field>
      <Column gap="xs">
        <ControlRow>
          {renderCoordinateField('lat')}
          {renderCoordinateField('lon')}
        </ControlRow>
        <AppText variant="detail" color="foregroundMuted">
          {strings.coordinatesHint}
        </AppText>
      </Column>
      {draft.region === 'EU' && (
        <SelectField
          label={strings.sapwoodModel}
          options={MODEL_OPTIONS}
          value={draft.sapwoodModelId ?? ''}
          onChange={(modelId) => onChange({ sapwoodModelId: modelId || null })}
          hint={describeSapwoodModel(draft)}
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
