import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { SpeciesName } from '@/components/records/SpeciesName';
import { importStrings as strings } from '@/core/i18n/import';
import {
  computeMeanWidthMm,
  hasEnoughRings,
  type ImportEntry,
  isPlausibleMeanWidth,
} from '@/domain/import/import-entries';

/** The mean width, what the file says about the timber, and anything to check. */
export function EntryNotes({ entry }: { entry: ImportEntry }): ReactElement {
  const { unit, meanValue, species, sapwoodRingCount, segment } = entry;
  const meanWidthMm = unit && computeMeanWidthMm(meanValue, unit);
  const facts = [
    meanWidthMm === null ? strings.meanValue(meanValue) : strings.meanWidth(meanWidthMm),
    entry.pith && strings.pith,
    sapwoodRingCount !== null && strings.sapwood(sapwoodRingCount),
    entry.barkEdge && strings.barkEdge,
  ].filter((fact) => fact !== false);
  const notes = [
    meanWidthMm !== null && !isPlausibleMeanWidth(meanWidthMm) && strings.implausibleMean,
    segment !== null && strings.segment(segment),
    entry.isChronology && strings.chronologyNote,
    !entry.isSelected && !hasEnoughRings(entry) && strings.errors.tooFewRings,
  ].filter((note) => note !== false);

  return (
    <>
      <AppText variant="detail" color="foregroundMuted">
        {facts.join(' · ')}
        {species !== '' && ' · '}
        <SpeciesName species={species} />
      </AppText>
      {notes.map((note) => (
        <AppText key={note} variant="detail" color="matchWeak">
          {note}
        </AppText>
      ))}
    </>
  );
}
