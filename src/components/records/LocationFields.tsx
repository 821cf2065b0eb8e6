import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { projectStrings } from '@/core/i18n/projects';
import type { ProjectDraft, ProjectErrors } from '@/domain/projects/project-draft';

import { AppText } from '../AppText';
import { REGION_OPTIONS } from './region-options';
import { Field } from '../controls/Field';
import { SegmentedControl } from '../controls/SegmentedControl';
import { TextField } from '../controls/TextField';
import { Column, ControlRow } from '../layout/Stack';

const strings = projectStrings.editor;

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type LocationDraft = Pick<ProjectDraft, 'region' | 'lat' | 'lon'>;

type LocationFieldsProps = {
  draft: LocationDraft;
  errors: ProjectErrors;
  coordinatesHint: string;
  onChange: (changes: Partial<LocationDraft>) => void;
};

/** The region, and optional typed coordinates. */
export function LocationFields({
  draft,
  errors,
  coordinatesHint,
  onChange,
}: LocationFieldsProps): ReactElement {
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
    <>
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
          {coordinatesHint}
        </AppText>
      </Column>
    </>
  );
}
