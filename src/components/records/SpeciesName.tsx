import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILIES } from '@/core/theme/typography';
import { resolveGenus } from '@/domain/masters/species';

/** Nest it in an AppText. A Latin name is italic; any other name stays as the user wrote it. */
export function SpeciesName({ species }: { species: string }): ReactElement {
  const genus = resolveGenus(species);
  const isLatin = genus !== null && species.startsWith(genus);
  return <Text style={isLatin && { fontFamily: FONT_FAMILIES.sansItalic }}>{species}</Text>;
}
