import { useState } from 'react';

import { useDraft } from '@/components/useDraft';
import { ownMasterStrings as strings } from '@/core/i18n/own-master';
import { getFileStem, type SeriesFile } from '@/domain/import/series-file';
import { runInTimeSlices } from '@/domain/incremental';
import {
  type FileChronologies,
  type FileChronology,
  listFileChronologies,
} from '@/domain/masters/file-chronologies';
import { createSpanDraft, type OwnMasterDraft } from '@/domain/masters/own-master-draft';
import { normalizeSpeciesName } from '@/domain/masters/species';
import { useSettings } from '@/stores/useSettings';

export type MasterSource = FileChronologies & { file: SeriesFile; selectedIndex: number };

type NewMasterDraft = {
  source: MasterSource | null;
  draft: OwnMasterDraft;
  updateDraft: (changes: Partial<OwnMasterDraft>) => void;
  loadFile: (file: SeriesFile) => Promise<void>;
  selectChronology: (index: number) => void;
};

function getChronologyDefaults(chronology: FileChronology | undefined): Partial<OwnMasterDraft> {
  return {
    ...createSpanDraft(chronology?.lastYear ?? null),
    ...(chronology?.species && { species: normalizeSpeciesName(chronology.species) }),
  };
}

export function useNewMasterDraft(): NewMasterDraft {
  const { defaultRegion } = useSettings();
  const [source, setSource] = useState<MasterSource | null>(null);
  const { draft, updateDraft } = useDraft<OwnMasterDraft>({
    name: '',
    species: '',
    region: defaultRegion,
    sourceText: '',
    lat: '',
    lon: '',
    ...createSpanDraft(null),
  });

  async function loadFile(file: SeriesFile): Promise<void> {
    const fileChronologies = await runInTimeSlices(listFileChronologies(file.result.series));
    setSource({ ...fileChronologies, file, selectedIndex: 0 });
    updateDraft({
      name: getFileStem(file),
      sourceText: strings.defaultSource(file.source.name),
      ...getChronologyDefaults(fileChronologies.chronologies[0]),
    });
  }

  function selectChronology(selectedIndex: number): void {
    setSource(source && { ...source, selectedIndex });
    updateDraft(getChronologyDefaults(source?.chronologies[selectedIndex]));
  }

  return { source, draft, updateDraft, loadFile, selectChronology };
}
