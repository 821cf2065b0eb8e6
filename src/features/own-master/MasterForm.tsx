import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { TextField } from '@/components/controls/TextField';
import { SaveBar } from '@/components/layout/SaveBar';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LocationFields } from '@/components/records/LocationFields';
import { SpeciesField } from '@/components/records/SpeciesField';
import { useAction } from '@/components/useAction';
import { getCurrentYear } from '@/core/clock';
import { ownMasterStrings as strings } from '@/core/i18n/own-master';
import { projectStrings } from '@/core/i18n/projects';
import type { OwnMasterMetadata } from '@/domain/masters/own-master';
import { type OwnMasterDraft, validateOwnMasterDraft } from '@/domain/masters/own-master-draft';

import { type MasterValues, SpanCard } from './SpanCard';

type MasterFormProps = PropsWithChildren<{
  title: string;
  spanHint: string;
  values: MasterValues;
  draft: OwnMasterDraft;
  onChange: (changes: Partial<OwnMasterDraft>) => void;
  onSave: (metadata: OwnMasterMetadata) => Promise<void>;
}>;

/** The children appear above the span. */
export function MasterForm(props: MasterFormProps): ReactElement {
  const { title, spanHint, values, draft, onChange, onSave, children } = props;
  const [showsErrors, setShowsErrors] = useState(false);
  const validation = validateOwnMasterDraft(draft, values.indices.length, getCurrentYear());
  const errors = showsErrors ? validation.errors : {};

  const save = useAction(async () => {
    setShowsErrors(true);
    if (validation.metadata) await onSave(validation.metadata);
  });

  const footer = (
    <SaveBar
      label={strings.save}
      hasErrors={showsErrors && !validation.metadata}
      isPending={save.isPending}
      onPress={save.run}
    />
  );

  return (
    <ScreenContainer header={<ScreenHeader isModal title={title} />} footer={footer}>
      <ScrollContent>
        {children}
        <SpanCard {...{ values, draft, onChange }} hint={spanHint} error={errors.span} />
        <TextField
          label={strings.name}
          value={draft.name}
          onChangeText={(name) => onChange({ name })}
          error={errors.name && projectStrings.editor.errors[errors.name]}
        />
        <SpeciesField
          label={strings.species}
          value={draft.species}
          onChange={(species) => onChange({ species })}
          error={errors.species && strings.errors[errors.species]}
        />
        <LocationFields
          {...{ draft, errors, onChange }}
          coordinatesHint={strings.coordinatesHint}
        />
        <TextField
          label={strings.source}
          multiline
          value={draft.sourceText}
          onChangeText={(sourceText) => onChange({ sourceText })}
          hint={strings.sourceHint}
          error={errors.sourceText && strings.errors[errors.sourceText]}
        />
      </ScrollContent>
    </ScreenContainer>
  );
}
