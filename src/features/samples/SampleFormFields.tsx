import type { ReactElement } from 'react';

import { Field } from '@/components/controls/Field';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { TextField } from '@/components/controls/TextField';
import { Card, Divider } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { SpeciesField } from '@/components/records/SpeciesField';
import { sampleStrings } from '@/core/i18n/samples';
import { SPACING } from '@/core/theme/dimensions';
import { type SampleDraft, type SampleErrors, SAPWOOD_KINDS } from '@/domain/samples/sample-draft';

const strings = sampleStrings.editor;

const SAPWOOD_OPTIONS = SAPWOOD_KINDS.map((value) => ({
  value,
  label: strings.sapwoodKinds[value],
}));

type SampleFormFieldsProps = {
  draft: SampleDraft;
  errors: SampleErrors;
  onChange: (changes: Partial<SampleDraft>) => void;
};

export function SampleFormFields({ draft, errors, onChange }: SampleFormFieldsProps): ReactElement {
  return (
    <Column gap="lg" style={{ paddingTop: SPACING.sm }}>
      <TextField
        label={strings.sampleId}
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.sampleId}
        onChangeText={(sampleId) => onChange({ sampleId })}
        error={errors.sampleId && strings.errors[errors.sampleId]}
      />
      <SpeciesField
        label={strings.species}
        value={draft.species}
        onChange={(species) => onChange({ species })}
        error={errors.species && strings.errors[errors.species]}
      />
      <TextField
        label={strings.siteName}
        value={draft.siteName}
        onChangeText={(siteName) => onChange({ siteName })}
      />
      <Card>
        <SwitchRow
          title={strings.pith}
          detail={strings.pithDetail}
          value={draft.pith}
          onChange={(pith) => onChange({ pith })}
        />
        <Divider />
        <SwitchRow
          title={strings.barkEdge}
          detail={strings.barkEdgeDetail}
          value={draft.barkEdge}
          onChange={(barkEdge) => onChange({ barkEdge })}
        />
      </Card>
      <Field label={strings.sapwood} hint={strings.sapwoodHints[draft.sapwoodKind]}>
        <SegmentedControl
          label={strings.sapwood}
          options={SAPWOOD_OPTIONS}
          value={draft.sapwoodKind}
          onChange={(sapwoodKind) => onChange({ sapwoodKind })}
        />
      </Field>
      {draft.sapwoodKind === 'rings' && (
        <TextField
          label={strings.sapwoodRingCount}
          keyboardType="number-pad"
          value={draft.sapwoodRingCount}
          onChangeText={(sapwoodRingCount) => onChange({ sapwoodRingCount })}
          error={errors.sapwoodRingCount && strings.errors[errors.sapwoodRingCount]}
        />
      )}
    </Column>
  );
}
