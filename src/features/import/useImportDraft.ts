import { useCallback, useState } from 'react';

import { createImportEntries, type ImportEntry } from '@/domain/import/import-entries';
import type { SeriesFile } from '@/domain/import/series-file';
import { runInTimeSlices } from '@/domain/incremental';

export type EntryChanges = Partial<
  Pick<ImportEntry, 'isSelected' | 'sampleId' | 'species' | 'unit'>
>;

export type ImportDraft = {
  file: SeriesFile | null;
  entries: ImportEntry[];
  isReversed: boolean;
  setIsReversed: (isReversed: boolean) => void;
  loadFile: (file: SeriesFile) => Promise<void>;
  updateEntry: (index: number, changes: EntryChanges) => void;
  updateEntries: (getChanges: (entry: ImportEntry, index: number) => EntryChanges) => void;
};

export function useImportDraft(): ImportDraft {
  const [file, setFile] = useState<SeriesFile | null>(null);
  const [entries, setEntries] = useState<ImportEntry[]>([]);
  const [isReversed, setIsReversed] = useState(false);

  async function loadFile(newFile: SeriesFile): Promise<void> {
    setEntries(await runInTimeSlices(createImportEntries(newFile)));
    setFile(newFile);
    setIsReversed(false);
  }

  // Stable, and the other entries keep their identity, so a keystroke renders one card.
  const updateEntry = useCallback((index: number, changes: EntryChanges) => {
    setEntries((current) =>
      current.map((entry, entryIndex) => (entryIndex === index ? { ...entry, ...changes } : entry)),
    );
  }, []);

  const updateEntries: ImportDraft['updateEntries'] = (getChanges) =>
    setEntries((current) =>
      current.map((entry, index) => ({ ...entry, ...getChanges(entry, index) })),
    );

  return { file, entries, isReversed, setIsReversed, loadFile, updateEntry, updateEntries };
}
