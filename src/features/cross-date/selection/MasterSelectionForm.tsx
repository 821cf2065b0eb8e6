import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { ActionBar } from '@/components/layout/ActionBar';
import { masterSelectionStrings as strings } from '@/core/i18n/master-selection';
import { useLargeText } from '@/core/theme/useLargeText';
import type { CrossDateSetup } from '@/db/cross-date-repository';
import type { SearchableMaster } from '@/domain/masters/master-search';

import { AnalysisProgress } from './AnalysisProgress';
import { SelectableMasterList } from './SelectableMasterList';
import { SelectionControls } from './SelectionControls';
import { useCrossDating } from './useCrossDating';
import { useMasterSelection } from './useMasterSelection';

type MasterSelectionFormProps = { setup: CrossDateSetup; masters: readonly SearchableMaster[] };

export function MasterSelectionForm({ setup, masters }: MasterSelectionFormProps): ReactElement {
  const selection = useMasterSelection(masters, setup);
  const { state, start, cancel } = useCrossDating(setup);
  const { selectedMasters, hiddenCount } = selection;
  const masterCount = selectedMasters.length;
  const isLargeText = useLargeText();

  if (state.status === 'running') {
    return (
      <AnalysisProgress
        sampleId={setup.sample.sampleId}
        progress={state.progress}
        masters={selectedMasters}
        onCancel={cancel}
      />
    );
  }

  return (
    <>
      <SelectableMasterList
        selection={selection}
        header={<SelectionControls setup={setup} selection={selection} />}
      />
      <ActionBar>
        {state.status === 'failed' && <Banner tone="error" message={state.message} />}
        {hiddenCount > 0 && (
          <AppText variant="label" align="center" aria-live="polite">
            {strings.hiddenSelection(hiddenCount)}
          </AppText>
        )}
        <Button
          icon={isLargeText ? undefined : Activity}
          label={strings.start(masterCount)}
          disabled={masterCount === 0}
          onPress={() => void start(selectedMasters)}
        />
      </ActionBar>
    </>
  );
}
