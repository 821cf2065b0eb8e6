import type { ReactElement } from 'react';

import { SelectField } from '@/components/controls/SelectField';
import { Banner } from '@/components/feedback/Banner';
import { SeriesFileSummary } from '@/components/series-file/SeriesFileSummary';
import { ownMasterStrings as strings } from '@/core/i18n/own-master';

import type { MasterSource } from './useNewMasterDraft';

type SourceSectionProps = {
  source: MasterSource;
  onReplace: () => void;
  onSelect: (index: number) => void;
};

/** The file, what was left out of it, and the choice among its chronologies. */
export function SourceSection({ source, onReplace, onSelect }: SourceSectionProps): ReactElement {
  const { file, chronologies, selectedIndex, undatedSeriesCount, unusableSpanCount } = source;
  const notes = [
    undatedSeriesCount > 0 && strings.undatedSeries(undatedSeriesCount),
    unusableSpanCount > 0 && strings.unusableSpans(unusableSpanCount),
    source.hasSharedFirstYear && strings.sharedFirstYear,
  ].filter((note) => note !== false);

  return (
    <>
      <SeriesFileSummary file={file} onReplace={onReplace} />
      {chronologies.length === 0 && <Banner tone="error" {...strings.noChronology} />}
      {notes.map((note) => (
        <Banner key={note} tone="warning" message={note} />
      ))}
      {chronologies.length > 1 && (
        <SelectField
          label={strings.chronology}
          hint={strings.chronologyHint}
          options={chronologies.map((chronology, index) => ({
            value: String(index),
            label: strings.chronologyOption(chronology),
          }))}
          value={String(selectedIndex)}
          onChange={(value) => onSelect(Number(value))}
        />
      )}
    </>
  );
}
