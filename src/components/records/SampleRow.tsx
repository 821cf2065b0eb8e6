import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { commonStrings } from '@/core/i18n/common';
import type { Sample } from '@/domain/samples/sample';
import { formatYearSpan } from '@/domain/years';

import { AppText } from '../AppText';
import { RecordRow, SampleLabel, SampleOrigin } from './RecordRow';

function MutedText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="detail" color="foregroundMuted" style={{ flexShrink: 0 }}>
      {text}
    </AppText>
  );
}

/** Opens Sample detail. */
export function SampleRow({ sample }: { sample: Sample }): ReactElement {
  const { datedStartYear, datedEndYear } = sample;
  const span =
    datedStartYear !== null && datedEndYear !== null ? (
      <AppText variant="heading">{formatYearSpan(datedStartYear, datedEndYear)}</AppText>
    ) : (
      <MutedText text={commonStrings.undated} />
    );
  return (
    <RecordRow core={sample} onPress={() => router.push(`/sample/${sample.id}`)}>
      <SampleLabel sample={sample} trailing={span} />
      <SampleOrigin
        sample={sample}
        trailing={<MutedText text={commonStrings.ringCount(sample.ringCount)} />}
      />
    </RecordRow>
  );
}
