import type { ReactElement } from 'react';

import { formatSapwoodModel } from '@/core/i18n/felling';
import { projectStrings } from '@/core/i18n/projects';
import { SAPWOOD_MODELS } from '@/domain/felling/sapwood-models';
import { suggestSapwoodModel } from '@/domain/felling/select-sapwood-model';
import type { Coordinates } from '@/domain/region';

import { SelectField } from '../controls/SelectField';

const strings = projectStrings.editor;

const MODEL_OPTIONS = [
  { value: '', label: strings.suggestedOption },
  ...SAPWOOD_MODELS.map((model) => ({ value: model.id, label: formatSapwoodModel(model) })),
];

type SapwoodModelFieldProps = {
  /** Null selects the model that `location` suggests. */
  modelId: string | null;
  location: Coordinates | null;
  onChange: (modelId: string | null) => void;
};

function describeModel(modelId: string | null, location: Coordinates | null): string {
  const chosenModel = SAPWOOD_MODELS.find(({ id }) => id === modelId);
  if (chosenModel) return chosenModel.citation;
  if (!location) return strings.noCoordinates;
  const model = suggestSapwoodModel(location);
  return model ? strings.suggestion(formatSapwoodModel(model)) : strings.noNearbyModel;
}

export function SapwoodModelField({
  modelId,
  location,
  onChange,
}: SapwoodModelFieldProps): ReactElement {
  return (
    <SelectField
      label={strings.sapwoodModel}
      options={MODEL_OPTIONS}
      value={modelId ?? ''}
      onChange={(newModelId) => onChange(newModelId || null)}
      hint={describeModel(modelId, location)}
    />
  );
}
